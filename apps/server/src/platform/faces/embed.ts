import type { TResolvedNetInput } from '@vladmandic/face-api';
import { CHIP_SIDE, chipToPhoto, type Alignment } from './align';
import type { Square } from './decode';
import { faceApi, tf, toTensor } from './models';
import type { FaceEmbedding } from './reading';

export function embedFace(square: Square, alignment: Alignment): FaceEmbedding {
  return tf.tidy(() => {
    const matrices = [chipToPhoto(alignment)];
    const chip = tf.image.transform(toTensor(square), matrices, 'bilinear', 'constant', 0, [CHIP_SIDE, CHIP_SIDE]);
    // face-api declares its own copy of TensorFlow's types, though it runs on ours.
    const input = new faceApi.NetInput([chip as unknown as TResolvedNetInput]);
    return Array.from(faceApi.nets.faceRecognitionNet.forwardInput(input).dataSync());
  });
}
