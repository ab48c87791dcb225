import { expect, test } from 'vitest';
import { readPastedPoint } from '../../src/attendance';

test.each([
  ['-6.1754, 106.8272', { lat: -6.1754, lng: 106.8272 }],
  ['https://www.google.com/maps/@3.5952,98.6722,17z', { lat: 3.5952, lng: 98.6722 }],
  [
    'https://www.google.com/maps/place/Monas/@-6.18,106.82,15z/data=!8m2!3d-6.1754!4d106.8272',
    { lat: -6.1754, lng: 106.8272 },
  ],
  ['-6.1754', null],
  ['https://maps.app.goo.gl/a1B2c3', null],
])('%s is read as %o', (text, point) => {
  expect(readPastedPoint(text)).toEqual(point);
});
