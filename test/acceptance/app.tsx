import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createAppStore } from '@/store';

import { createFakeServices } from '../fakes/createFakeServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Runs pending promises, and the timers of the next `durationMs`. */
export async function runTimers(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderApp(services) {
  const store = createAppStore(services);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} store={store} />
    </SafeAreaProvider>,
  );
  // The first pass launches the app; the second runs the work that its first frame deferred.
  await runTimers();
  await runTimers();

  return {
    ...services,
    actions: store.actions,

    restartApp() {
      screen.unmount();
      return renderApp(services);
    },

    /** Sets the clock while the app stays open, and runs its next tick. */
    async setTime(now) {
      services.clock.now = new Date(now);
      await runTimers(60_000);
    },

    /** Sends the app to the background, runs `changeDevice` and brings the app back. */
    async resumeAfter(changeDevice) {
      act(() => {
        services.lifecycle.emit(false);
        changeDevice();
        services.lifecycle.emit(true);
      });
      await runTimers();
    },
  };
}

/** Launches the whole app on a fake device; see `FakeOptions`. */
export function launchApp(options) {
  jest.useFakeTimers();
  Dimensions.set({ window: { ...PHONE_METRICS.frame, scale: 3, fontScale: 1 } });
  return renderApp(createFakeServices(options));
}
