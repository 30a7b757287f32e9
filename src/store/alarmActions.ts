import { v4 as createId } from 'uuid';

import {
  type Alarm,
  type AlarmDraft,
  applyAlarmDraft,
  disableAlarm,
  enableAlarm,
  MAX_ALARM_COUNT,
} from '@/domain/alarms';
import { CURRENT_PLACE_ID, findSamePlace, suggestPlaceName } from '@/domain/places';
import { MS_PER_SECOND } from '@/domain/time';

import { getAddPlaceChanges } from './newPlace';
import { createNoticeRequest, TEST_NOTIFICATION_ID } from './notificationRequests';
import { promptForNotificationsOnce } from './permissions';
import { canNotify, getPlanningContext, isStorageLoaded } from './selectors';
import type { StoredData } from './state';
import type { ActionContext, EditResult } from './storeContext';

export const TEST_ALARM_DELAY_SEC = 5;

export type TestAlarmResult = 'scheduled' | 'denied' | 'refused';

export interface AlarmActions {
  /** Adds or replaces the alarm with `draft.id`. `CURRENT_PLACE_ID` saves the fix as its place. */
  saveAlarm(draft: AlarmDraft): EditResult;
  setAlarmEnabled(alarmId: string, enabled: boolean): Promise<void>;
  deleteAlarm(alarmId: string): Promise<void>;
  /** Shows the system prompt if it is still available, else opens the system settings. */
  allowNotifications(): Promise<void>;
  sendTestAlarm(): Promise<TestAlarmResult>;
}

function upsertAlarm(alarms: Alarm[], alarm: Alarm): Alarm[] {
  if (!alarms.some(({ id }) => id === alarm.id)) return [...alarms, alarm];
  return alarms.map((storedAlarm) => (storedAlarm.id === alarm.id ? alarm : storedAlarm));
}

export function createAlarmActions(context: ActionContext): AlarmActions {
  const { services, getState, commitChanges, syncAlarms } = context;
  const { clock, scheduler, systemSettings } = services;

  async function promptAndSync(): Promise<void> {
    await promptForNotificationsOnce(context);
    await syncAlarms();
  }

  async function commitAlarm(
    draft: AlarmDraft,
    placeChanges: Partial<StoredData> = {},
  ): EditResult {
    const state = { ...getState(), ...placeChanges };
    const previousAlarm = state.alarms.find(({ id }) => id === draft.id);
    if (!previousAlarm && state.alarms.length >= MAX_ALARM_COUNT) return 'alarmLimit';

    const alarm = applyAlarmDraft(draft, previousAlarm, getPlanningContext(state, clock.getNow()));
    await commitChanges({ ...placeChanges, alarms: upsertAlarm(state.alarms, alarm) });
    await promptAndSync();
    return null;
  }

  async function commitAlarmAtFix(draft: AlarmDraft): EditResult {
    const state = getState();
    if (!state.fix) return 'noFix';

    const savedPlace = findSamePlace(state.places, state.fix);
    if (savedPlace) return commitAlarm({ ...draft, placeId: savedPlace.id });

    const place = { ...state.fix, id: createId(), name: suggestPlaceName(state.fix) };
    const placeChanges = getAddPlaceChanges(state, place, clock.getNow());
    return placeChanges ? commitAlarm({ ...draft, placeId: place.id }, placeChanges) : 'placeLimit';
  }

  return {
    async saveAlarm(draft) {
      if (!isStorageLoaded(getState())) return 'storageUnreadable';
      return draft.placeId === CURRENT_PLACE_ID ? commitAlarmAtFix(draft) : commitAlarm(draft);
    },

    async setAlarmEnabled(alarmId, enabled) {
      const planningContext = getPlanningContext(getState(), clock.getNow());
      const toggleAlarm = enabled ? enableAlarm : disableAlarm;
      await commitChanges({
        alarms: getState().alarms.map((alarm) =>
          alarm.id === alarmId ? toggleAlarm(alarm, planningContext) : alarm,
        ),
      });
      await (enabled ? promptAndSync() : syncAlarms());
    },

    async deleteAlarm(alarmId) {
      await commitChanges({ alarms: getState().alarms.filter(({ id }) => id !== alarmId) });
      await syncAlarms();
    },

    async allowNotifications() {
      const canPrompt = getState().notificationPermission === 'undetermined';
      await (canPrompt ? promptAndSync() : systemSettings.openAppSettings());
    },

    async sendTestAlarm() {
      await promptAndSync();
      if (!canNotify(getState())) return 'denied';

      const fireAt = new Date(clock.getNow().getTime() + TEST_ALARM_DELAY_SEC * MS_PER_SECOND);
      try {
        await scheduler.schedule([createNoticeRequest(TEST_NOTIFICATION_ID, fireAt)]);
        return 'scheduled';
      } catch {
        return 'refused';
      }
    },
  };
}
