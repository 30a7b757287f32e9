import { createAppStore } from '@/store';

import { createFakeServices } from './fakes/createFakeServices';
import { PARIS } from './fixtures/locations';
import { createPlace } from './fixtures/records';

/** A new process on the same device, without a React tree. */
export async function restartStore(services) {
  const { state, actions } = createAppStore(services);
  await actions.syncAlarms();
  return { ...services, services, actions, getState: state.getState };
}

/** The saved places default to Paris. */
export function startStore(options = {}) {
  return restartStore(
    createFakeServices({
      ...options,
      stored: { places: [createPlace('Paris', PARIS)], ...options.stored },
    }),
  );
}
