export { TEST_ALARM_DELAY_SEC, type TestAlarmResult } from './alarmActions';
export * from './createAppStore';
export * from './selectors';
export type { AppState, StoredData } from './state';
export type { EditError } from './storeContext';
