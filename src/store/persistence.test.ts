import { createFakeServices } from '../../test/fakes/createFakeServices';
import { PARIS, TOKYO } from '../../test/fixtures/locations';
import { createAlarm, createDraft, createFix, createSettings } from '../../test/fixtures/records';
import storageV1 from '../../test/fixtures/storage-v1.json';
import { restartStore, startStore } from '../../test/startStore';

const ALARMS_KEY = 'sunchime.alarms';

function encodeData(data, version = 1) {
  return JSON.stringify({ version, data });
}

/** Restarts a device that has one scheduled alarm, after `injectFault` has changed its storage. */
async function restartWithFault(injectFault) {
  const { services, storage, scheduler } = await startStore({
    stored: { alarms: [createAlarm()] },
  });
  injectFault(storage);
  const before = { items: new Map(storage.items), pending: scheduler.listPending() };
  return { ...(await restartStore(services)), before };
}

function listBackups(storage) {
  return [...storage.items].filter(([key]) => key.includes('.backup.')).map(([, text]) => text);
}

it('opens data of format version 1 unchanged', async () => {
  const items = new Map(
    Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const { getState } = await restartStore(
    createFakeServices({ storage: { items }, location: { background: 'granted' } }),
  );

  const { places, alarms, fix, settings } = JSON.parse(JSON.stringify(getState()));
  expect([places, alarms, fix, settings]).toEqual(Object.values(storageV1).map(({ data }) => data));
});

it('writes nothing on a first launch', async () => {
  const { storage } = await restartStore(createFakeServices());

  expect(storage.items.size).toBe(0);
});

describe.each([
  ['a read throws', (storage) => Object.assign(storage, { failsToRead: true })],
  ['the format version is newer', (storage) => storage.items.set(ALARMS_KEY, encodeData([], 2))],
  [
    'invalid content cannot be backed up',
    (storage) => Object.assign(storage, { failsToWrite: true }).items.set(ALARMS_KEY, '{'),
  ],
])('when %s', (_, injectFault) => {
  it('refuses to save an alarm', async () => {
    const { actions } = await restartWithFault(injectFault);

    expect(await actions.saveAlarm(createDraft({ id: 'new' }))).toBe('storageUnreadable');
  });

  it('writes nothing', async () => {
    const { actions, storage, before } = await restartWithFault(injectFault);

    await actions.addPlace({ id: 'tokyo', name: 'Tokyo', ...TOKYO });
    await actions.updateSettings({ use24h: false });
    await actions.setActivePlace(null);
    await actions.refreshFix();

    expect(storage.items).toEqual(before.items);
  });

  it('leaves the notifications untouched', async () => {
    const { scheduler, before } = await restartWithFault(injectFault);

    expect(scheduler.listPending()).toEqual(before.pending);
  });
});

it('loads the data when a retry succeeds', async () => {
  const { actions, storage, getState } = await restartWithFault((faultyStorage) =>
    Object.assign(faultyStorage, { failsToRead: true }),
  );

  storage.failsToRead = false;
  await actions.refreshState();

  expect(getState()).toMatchObject({ storageStatus: 'ready', alarms: [{ id: 'alarm' }] });
});

describe.each([
  ['invalid JSON', '{"version":1,"da', []],
  ['no list', encodeData({}), []],
  [
    'one invalid record',
    encodeData([createAlarm({ id: 'bad', offsetMin: 999 }), null, createAlarm()]),
    ['alarm'],
  ],
])('when the alarms hold %s', (_, text, expectedIds) => {
  const injectFault = (storage) => storage.items.set(ALARMS_KEY, text);

  it('keeps every valid record', async () => {
    const { getState } = await restartWithFault(injectFault);

    expect(getState()).toMatchObject({
      places: [{ id: 'paris' }],
      alarms: expectedIds.map((id) => ({ id })),
    });
  });

  it('backs up the raw value', async () => {
    const { storage } = await restartWithFault(injectFault);

    expect(listBackups(storage)).toEqual([text]);
  });

  it('keeps the notice for the next launch', async () => {
    const { services } = await restartWithFault(injectFault);

    const { getState } = await restartStore(services);

    expect(getState().settings.hasRecoveryNotice).toBe(true);
  });
});

it('keeps the valid settings beside an invalid one', async () => {
  const { getState } = await startStore({
    stored: { settings: createSettings({ themeMode: 'sepia', use24h: false }) },
  });

  expect(getState().settings).toMatchObject({ themeMode: 'auto', use24h: false });
});

describe('when a write throws', () => {
  it('keeps the alarm in memory and reports the failure', async () => {
    const { actions, getState } = await startStore({ storage: { failsToWrite: true } });

    await actions.saveAlarm(createDraft());

    expect(getState()).toMatchObject({ storageStatus: 'writeFailed', alarms: [{ id: 'alarm' }] });
  });

  it('stores the alarm with the next successful write', async () => {
    const { actions, services, storage } = await startStore({ storage: { failsToWrite: true } });
    await actions.saveAlarm(createDraft());

    storage.failsToWrite = false;
    await actions.setActivePlace('paris');

    expect((await restartStore(services)).getState().alarms).toHaveLength(1);
  });
});

it('writes a new place before its alarm', async () => {
  const { actions, storage } = await startStore({ stored: { places: [], fix: createFix(PARIS) } });
  const setItem = jest.spyOn(storage, 'setItem');

  await actions.saveAlarm(createDraft({ placeId: 'current' }));

  expect(setItem.mock.calls.slice(0, 3).map(([key]) => key)).toEqual([
    'sunchime.places',
    'sunchime.settings',
    ALARMS_KEY,
  ]);
});
