import { type Bounds, getVisibleBounds, type Size, type Viewport } from './viewport';

const MIN_DETAILED_SCALE = 0.09;

/** One polygon of a country as an SVG path in map units. */
export interface OutlineShape {
  path: string;
  bounds: Bounds;
}

export type WorldOutline = Record<'coarse' | 'detailed', OutlineShape[]>;

/** The bundler evaluates the outline on the first call. It is projected at generation time. */
function loadWorldOutline(): WorldOutline {
  return require('../../../assets/data/worldOutline.json');
}

/** One SVG path of the land that touches the view. */
export function getVisibleLandPath(viewport: Viewport, size: Size): string {
  const [minX, minY, maxX, maxY] = getVisibleBounds(viewport, size);
  const { coarse, detailed } = loadWorldOutline();
  return (viewport.scale < MIN_DETAILED_SCALE ? coarse : detailed)
    .filter(
      ({ bounds }) =>
        bounds[0] <= maxX && bounds[1] <= maxY && bounds[2] >= minX && bounds[3] >= minY,
    )
    .map(({ path }) => path)
    .join('');
}
