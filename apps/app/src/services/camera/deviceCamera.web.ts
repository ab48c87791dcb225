import { lazy } from 'react';
import type { Camera } from './camera';

const loadViewfinder = () => import('./Viewfinder');

/** The image picker would accept a file from disk, so a browser takes a live picture. */
export const deviceCamera: Camera = {
  async ask() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } });
      for (const track of stream.getTracks()) track.stop();
      return 'ready';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'missing';
    }
  },
  Viewfinder: lazy(async () => ({ default: (await loadViewfinder()).Viewfinder })),
  takeSelfie: async () => (await loadViewfinder()).takeSelfie(),
};
