// Writes the offline map from Natural Earth (public domain), already projected.
import { readFileSync, writeFileSync } from 'node:fs';

import { type GeoContext, geoMercator, geoPath } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';

import { type Bounds, type OutlineShape, WORLD_SIZE, type WorldOutline } from '@/domain/map';

const OUTPUT_PATH = 'assets/data/worldOutline.json';

const projection = geoMercator()
  .scale(WORLD_SIZE / (2 * Math.PI))
  .translate([WORLD_SIZE / 2, WORLD_SIZE / 2])
  .precision(20);

/** Relative integer coordinates take a third of the space of absolute ones. */
function createCompactPath(polygon: Polygon): string {
  let path = '';
  let [lastX, lastY] = [0, 0];
  const context: Partial<GeoContext> = {
    moveTo(x, y) {
      [lastX, lastY] = [Math.round(x), Math.round(y)];
      path += `M${lastX} ${lastY}l`;
    },
    lineTo(x, y) {
      path += ` ${Math.round(x) - lastX} ${Math.round(y) - lastY}`;
      [lastX, lastY] = [Math.round(x), Math.round(y)];
    },
    closePath() {
      path += 'z';
    },
  };
  geoPath(projection, context as GeoContext)(polygon);
  return path.replaceAll('l ', 'l').replaceAll('lz', 'z').replaceAll(' -', '-');
}

function createShapes(resolution: '110m' | '50m'): OutlineShape[] {
  const topology: Topology = JSON.parse(
    readFileSync(require.resolve(`world-atlas/countries-${resolution}.json`), 'utf8'),
  );
  const countries = feature(topology, topology.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;

  return countries.features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map((coordinates) => {
      const polygon: Polygon = { type: 'Polygon', coordinates };
      const bounds = geoPath(projection).bounds(polygon).flat().map(Math.round) as Bounds;
      return { path: createCompactPath(polygon), bounds };
    });
}

const outline: WorldOutline = { coarse: createShapes('110m'), detailed: createShapes('50m') };
writeFileSync(OUTPUT_PATH, JSON.stringify(outline));
console.log(`Wrote ${outline.coarse.length + outline.detailed.length} shapes to ${OUTPUT_PATH}.`);
