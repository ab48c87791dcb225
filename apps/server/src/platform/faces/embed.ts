import { CHIP_SIDE, chipToPhoto, type Alignment } from './align';
import type { Square } from './decode';
import { faceApi, tf, toTensor } from './models';
import type { FaceEmbedding } from './reading';

export function embedFace(square: Square, alignment: Alignment): FaceEmbedding {
  return tf.tidy(() => {
    const matrices = [chipToPhoto(alignment)];
    const chip = tf.image.transform(toTensor(square), matrices, 'bilinear', 'constant', 0, [CHIP_SIDE, CHIP_SIDE]);
    return Array.from(faceApi.nets.faceRecognitionNet.forwardInput(new faceApi.NetInput([chip])).dataSync());
  });
}
