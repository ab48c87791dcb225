import type { FeatureCollection } from 'geojson';
import type { Bounds, Scene } from './mapScene';

export interface LiveMapProps extends Pick<Scene, 'onPick'> {
  shapes: FeatureCollection;
  bounds: Bounds;
  styleUrl: string;
  onFail(): void;
}

export const MARGIN = { top: 24, right: 24, bottom: 24, left: 24 };

const ownColor: ['get', string] = ['get', 'color'];
const isPoint: ['==', ['geometry-type'], string] = ['==', ['geometry-type'], 'Point'];

export const areaLayer = { id: 'area', type: 'fill' as const, paint: { 'fill-color': ownColor, 'fill-opacity': 0.25 } };
export const pointLayer = {
  id: 'points',
  type: 'circle' as const,
  filter: isPoint,
  paint: { 'circle-color': ownColor, 'circle-radius': 7, 'circle-stroke-width': 2, 'circle-stroke-color': 'white' },
};
