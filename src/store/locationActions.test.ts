import { createAppStore } from '.';
import { GRANVILLE, PARIS } from '../../test/fixtures/locations';
import { createAlarm, createFix } from '../../test/fixtures/records';
import { startStore } from '../../test/startStore';

const NOW = new Date('2025-03-20T12:00+01:00');

function startFollowing(location = {}) {
  return startStore({
    location: { background: 'granted', ...location },
    stored: { fix: createFix(PARIS), alarms: [createAlarm({ placeId: null })] },
  });
}

function createFixWestOfParis(distanceKm) {
  const kmPerDegree = 73.2;
  return createFix({ ...PARIS, longitude: PARIS.longitude - distanceKm / kmPerDegree }, NOW);
}

it('reschedules from a background position in a process that has loaded nothing yet', async () => {
  const { services, scheduler } = await startFollowing();

  await createAppStore(services).actions.handleBackgroundPosition(createFix(GRANVILLE, NOW));

  expect(scheduler.listPending()[0].fireAt).toEqual(new Date('2025-03-20T19:20+01:00'));
});

it('does not reschedule after a move of less than 25 km', async () => {
  const { actions, getState } = await startFollowing();

  await actions.handleBackgroundPosition(createFixWestOfParis(24));

  expect(getState().alarms[0].plannedLocation).toEqual(PARIS);
});

it('measures the 25 km from the planned location, so that short moves add up', async () => {
  const { actions, getState } = await startFollowing();

  await actions.handleBackgroundPosition(createFixWestOfParis(15));
  await actions.handleBackgroundPosition(createFixWestOfParis(30));

  expect(getState().alarms[0].plannedLocation.longitude).toBe(createFixWestOfParis(30).longitude);
});

it('ignores a position that is older than the stored fix', async () => {
  const { actions, getState } = await startFollowing();

  await actions.handleBackgroundPosition(createFix(GRANVILLE, new Date('2024-06-01T00:00Z')));

  expect(getState().fix).toMatchObject(PARIS);
});

it('starts no background updates for an alarm at a saved place', async () => {
  const { location } = await startStore({
    location: { background: 'granted' },
    stored: { alarms: [createAlarm()] },
  });

  expect(location.isUpdatingInBackground).toBe(false);
});

it('stops the background updates when the permission is revoked', async () => {
  const { actions, location } = await startFollowing();

  location.background = 'blocked';
  await actions.syncAlarms();

  expect(location.isUpdatingInBackground).toBe(false);
});

it('reports refused background updates separately from scheduling', async () => {
  const { getState } = await startFollowing({ refusesBackgroundUpdates: true });

  expect(getState()).toMatchObject({
    isBackgroundLocationRefused: true,
    isSchedulingRefused: false,
  });
});

it('opens the system settings when the location prompt is no longer available', async () => {
  const { actions, systemSettings } = await startStore({ location: { foreground: 'blocked' } });

  await actions.allowLocation();

  expect(systemSettings.openCount).toBe(1);
});

it('does not repeat an occurrence after the scheduler refused a move west', async () => {
  const { actions, scheduler, clock } = await startFollowing();
  scheduler.remainingAcceptCount = 0;
  await actions.handleBackgroundPosition(createFix(GRANVILLE, NOW));
  clock.now = new Date('2025-03-20T19:05+01:00');
  scheduler.deliverDue(clock.now);

  scheduler.remainingAcceptCount = Infinity;
  await actions.syncAlarms();

  expect(scheduler.listPending()[0].id).toBe('alarm_2025-03-21');
});

it('uses a position that arrived while the storage was unreadable', async () => {
  const { services, scheduler, storage } = await startFollowing();
  const { actions } = createAppStore(services);
  storage.failsToRead = true;
  await actions.handleBackgroundPosition(createFix(GRANVILLE, NOW));

  storage.failsToRead = false;
  await actions.syncAlarms();

  expect(scheduler.listPending()[0].fireAt).toEqual(new Date('2025-03-20T19:20+01:00'));
});

describe('when the location permission cannot be read', () => {
  async function syncWithFailedRead() {
    const { services, scheduler, location } = await startFollowing();
    scheduler.requests.clear();
    jest.spyOn(location, 'getPermissions').mockRejectedValue(new Error('Unavailable.'));
    await createAppStore(services).actions.syncAlarms();
    return services;
  }

  it('schedules the notifications', async () => {
    const { scheduler } = await syncWithFailedRead();

    expect(scheduler.requests.size).toBe(61);
  });

  it('does not stop the background updates', async () => {
    const { location } = await syncWithFailedRead();

    expect(location.isUpdatingInBackground).toBe(true);
  });
});
