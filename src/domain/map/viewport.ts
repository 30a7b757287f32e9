// The functions marked as worklets also run on the UI thread during a gesture.
import { type MapPoint, WORLD_SIZE } from './mercator';

const MAX_SCALE = 3;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre; `scale` is screen points per map unit. */
export interface Viewport extends MapPoint {
  scale: number;
}

export type Bounds = [minX: number, minY: number, maxX: number, maxY: number];

/** Keeps a view of `size` inside the world. */
export function constrainViewport(viewport: Viewport, size: Size): Viewport {
  'worklet';
  const minScale = Math.max(size.width, size.height) / WORLD_SIZE;
  const scale = Math.min(MAX_SCALE, Math.max(minScale, viewport.scale));
  const marginX = size.width / 2 / scale;
  const marginY = size.height / 2 / scale;
  return {
    x: Math.min(WORLD_SIZE - marginX, Math.max(marginX, viewport.x)),
    y: Math.min(WORLD_SIZE - marginY, Math.max(marginY, viewport.y)),
    scale,
  };
}

/** Screen points from the top-left corner of a view of `size`. */
export function toScreenPoint(point: MapPoint, viewport: Viewport, size: Size): MapPoint {
  'worklet';
  return {
    x: (point.x - viewport.x) * viewport.scale + size.width / 2,
    y: (point.y - viewport.y) * viewport.scale + size.height / 2,
  };
}

/** Inverse of `toScreenPoint`. */
export function toMapPoint(screenPoint: MapPoint, viewport: Viewport, size: Size): MapPoint {
  return {
    x: viewport.x + (screenPoint.x - size.width / 2) / viewport.scale,
    y: viewport.y + (screenPoint.y - size.height / 2) / viewport.scale,
  };
}

export function getVisibleBounds(viewport: Viewport, size: Size): Bounds {
  const topLeft = toMapPoint({ x: 0, y: 0 }, viewport, size);
  const bottomRight = toMapPoint({ x: size.width, y: size.height }, viewport, size);
  return [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y];
}

export function isPointVisible({ x, y }: MapPoint, viewport: Viewport, size: Size): boolean {
  const [minX, minY, maxX, maxY] = getVisibleBounds(viewport, size);
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

/** Scales by `factor` while the map under the screen point `focus` stays where it is. */
export function zoomViewport(
  viewport: Viewport,
  size: Size,
  factor: number,
  focus: MapPoint,
): Viewport {
  'worklet';
  const { scale } = constrainViewport({ ...viewport, scale: viewport.scale * factor }, size);
  const shift = 1 / viewport.scale - 1 / scale;
  const x = viewport.x + (focus.x - size.width / 2) * shift;
  const y = viewport.y + (focus.y - size.height / 2) * shift;
  return constrainViewport({ x, y, scale }, size);
}
