import {
  constrainViewport,
  getVisibleBounds,
  projectCoordinates,
  selectCityLabels,
  toMapPoint,
  unprojectPoint,
  WORLD_SIZE,
  zoomViewport,
} from '.';
import { PARIS, SYDNEY } from '../../../test/fixtures/locations';

const SIZE = { width: 360, height: 300 };
const PARIS_VIEWPORT = { ...projectCoordinates(PARIS), scale: 0.2 };

it('inverts the projection', () => {
  expect(unprojectPoint(projectCoordinates(SYDNEY))).toEqual({
    latitude: expect.closeTo(SYDNEY.latitude, 6),
    longitude: expect.closeTo(SYDNEY.longitude, 6),
  });
});

it('projects a pole to the edge of the world', () => {
  expect(projectCoordinates({ latitude: -90, longitude: 180 })).toEqual({
    x: WORLD_SIZE,
    y: WORLD_SIZE,
  });
});

it('keeps the view inside the world', () => {
  const viewport = constrainViewport({ x: -500, y: -500, scale: 1 }, SIZE);

  expect(getVisibleBounds(viewport, SIZE)).toEqual([0, 0, 360, 300]);
});

it('keeps the map under the focus in position while zooming', () => {
  const focus = { x: 40, y: 250 };
  const { x, y } = toMapPoint(focus, PARIS_VIEWPORT, SIZE);

  const viewport = zoomViewport(PARIS_VIEWPORT, SIZE, 2, focus);

  expect(toMapPoint(focus, viewport, SIZE)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it('labels the largest visible cities', () => {
  const names = selectCityLabels(PARIS_VIEWPORT, SIZE).map(({ name }) => name);

  expect(names).toEqual(expect.arrayContaining(['London', 'Paris']));
});
