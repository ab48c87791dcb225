import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type * as Tf from '@tensorflow/tfjs';
import type * as FaceApi from '@vladmandic/face-api';
import type * as HumanApi from '@vladmandic/human';
import { CHANNELS, SIDE, type Square } from './decode';

// All three are required, not imported, so that they share one TensorFlow and its WASM backend.
const require = createRequire(import.meta.url);
const besideEntryOf = (name: string, path: string) => join(dirname(require.resolve(name)), path);

export const tf = require('@tensorflow/tfjs') as typeof Tf;
export const faceApi = require('@vladmandic/face-api/dist/face-api.node-wasm.js') as typeof FaceApi;
// Human's exports map hides its WASM build.
const { Human } = require(besideEntryOf('@vladmandic/human', 'human.node-wasm.js')) as typeof HumanApi;

/** WASM memory is not garbage-collected, so the caller disposes of the tensor. */
export function toTensor(square: Square): Tf.Tensor4D {
  return tf.tensor4d(square, [1, SIDE, SIDE, CHANNELS], 'float32');
}

async function readModel(url: string): Promise<Tf.io.ModelArtifacts> {
  const model = JSON.parse(await readFile(new URL(url), 'utf8')) as Tf.io.ModelJSON;
  const weights = await readFile(new URL(url.replace(/json$/, 'bin')));
  return tf.io.getModelArtifactsForJSONSync(
    model,
    tf.io.getWeightSpecs(model.weightsManifest),
    new Uint8Array(weights).buffer,
  );
}

const off = { enabled: false };

export const human = new Human({
  backend: 'wasm',
  wasmPath: besideEntryOf('@tensorflow/tfjs-backend-wasm', './'),
  modelBasePath: pathToFileURL(besideEntryOf('@vladmandic/human', '../models/')).href,
  // Made for video, Human would otherwise reuse the last photo's faces for a similar one.
  cacheSensitivity: 0,
  filter: off,
  gesture: off,
  body: off,
  hand: off,
  face: { iris: off, emotion: off, description: off, detector: { rotation: true, maxDetected: 4, minConfidence: 0.5 } },
});

// Only TensorFlow's native build reads models from disk by itself.
tf.io.registerLoadRouter((url) => ({ load: () => readModel(String(url)) }));
await human.load();
// Human only logs a model that fails to load, and carries on without its weights.
if (human.models.list().some(({ loaded, size }) => loaded && size === 0)) throw new Error('A face model did not load');
await faceApi.nets.faceRecognitionNet.loadFromDisk(besideEntryOf('@vladmandic/face-api', '../model'));
