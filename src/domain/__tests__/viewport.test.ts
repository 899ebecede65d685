import {
  fitViewport,
  getFrameTransform,
  mapToFrame,
  mapToImage,
  panViewport,
  zoomViewport,
} from '../viewport';
import { buildClosePoint, PHOTO_SIZE } from './scoringBuilders';

const bounds = { imageSize: PHOTO_SIZE, frameSize: { width: 300, height: 400 } };
const viewport = { x: 750, y: 1000, zoom: 2 };

test('zooming keeps the pixel under the fingers', () => {
  const focus = { x: 80, y: 310 };
  const zoomed = zoomViewport(viewport, bounds, 3, focus);
  expect(mapToImage(getFrameTransform(zoomed, bounds), focus)).toEqual(
    buildClosePoint(mapToImage(getFrameTransform(viewport, bounds), focus)),
  );
});

test('the image cannot be panned out of the frame', () => {
  const panned = panViewport(viewport, bounds, { x: 5000, y: 0 });
  expect(getFrameTransform(panned, bounds).offsetX).toBeLessThan(100);
});

test('fitViewport leaves the padding around the points', () => {
  const corner = { x: 500, y: 900 };
  const fitted = fitViewport([corner, { x: 1000, y: 1100 }], bounds, 25);
  expect(mapToFrame(getFrameTransform(fitted, bounds), corner).x).toBeCloseTo(25);
});
