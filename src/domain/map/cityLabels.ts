import { loadCityTable } from '../places';
import { type MapPoint, projectCoordinates, unprojectPoint } from './mercator';
import { getVisibleBounds, type Size, toScreenPoint, type Viewport } from './viewport';

const MAX_CANDIDATE_COUNT = 140;
const LABEL_SPACING: Size = { width: 84, height: 36 };

/** `x` and `y` are screen points. */
export interface CityLabel extends MapPoint {
  rowIndex: number;
  name: string;
}

function isOverlapping(first: MapPoint, second: MapPoint): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_SPACING.width &&
    Math.abs(first.y - second.y) < LABEL_SPACING.height
  );
}

/** The largest visible cities whose labels do not overlap. */
export function selectCityLabels(viewport: Viewport, size: Size): CityLabel[] {
  const { names, latitudes, longitudes, districtFlags } = loadCityTable();
  const [minX, minY, maxX, maxY] = getVisibleBounds(viewport, size);
  const { latitude: north, longitude: west } = unprojectPoint({ x: minX, y: minY });
  const { latitude: south, longitude: east } = unprojectPoint({ x: maxX, y: maxY });

  const labels: CityLabel[] = [];
  let candidateCount = 0;
  for (
    let rowIndex = 0;
    rowIndex < names.length && candidateCount < MAX_CANDIDATE_COUNT;
    rowIndex += 1
  ) {
    const latitude = latitudes[rowIndex];
    const longitude = longitudes[rowIndex];
    const isVisible = latitude < north && latitude > south && longitude > west && longitude < east;
    if (!isVisible || districtFlags[rowIndex]) continue;

    candidateCount += 1;
    const point = toScreenPoint(projectCoordinates({ latitude, longitude }), viewport, size);
    if (!labels.some((label) => isOverlapping(label, point))) {
      labels.push({ ...point, rowIndex, name: names[rowIndex] });
    }
  }
  return labels;
}
