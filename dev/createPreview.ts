import type { Coordinates } from '@/domain/places';
import { type AppStore, createAppStore } from '@/store';

import { maximizeTextLength } from './sampleData';
import { type ScenarioName, SCENARIOS } from './scenarios';
import {
  createFakeServices,
  type FakeOptions,
  type FakeServices,
} from '../test/fakes/createFakeServices';

export interface Preview {
  services: FakeServices;
  store: AppStore;
  /** Moves the fake phone, and runs the location task if background updates are active. */
  moveTo(coordinates: Coordinates): Promise<void>;
}

declare global {
  /** For browser tests and the developer console. */
  var preview: Preview;
}

export function getScenarioName(query: URLSearchParams): ScenarioName {
  const name = query.get('scenario') ?? 'first-launch';
  if (name in SCENARIOS) return name as ScenarioName;
  throw new Error(
    `Unknown scenario=${name}. Expected one of: ${Object.keys(SCENARIOS).join(', ')}.`,
  );
}

export function createPreview(query: URLSearchParams): Preview {
  const options: FakeOptions = SCENARIOS[getScenarioName(query)]();
  const stored = query.has('longText') ? maximizeTextLength(options.stored ?? {}) : options.stored;
  const services = createFakeServices({ ...options, stored });
  const store = createAppStore(services);

  const clockOffsetMs = services.clock.now.getTime() - Date.now();
  services.clock.getNow = () => new Date(Date.now() + clockOffsetMs);

  return {
    services,
    store,
    async moveTo(coordinates) {
      services.location.coordinates = coordinates;
      if (!services.location.isUpdatingInBackground) return;
      await store.actions.handleBackgroundPosition(await services.location.getCurrentPosition());
    },
  };
}
