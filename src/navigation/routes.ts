import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DayPeriod, EventType } from '@/domain/solar';
import type { LocalDate } from '@/domain/time';
import type { GlossaryTerm } from '@/locales';

/** Either `alarmId`, or initial values for a new alarm. */
export interface AlarmEditorParams {
  alarmId?: string;
  eventType?: EventType;
  offsetMin?: number;
  placeId?: string;
  targetDate?: LocalDate;
}

export type TabParamList = {
  Today: undefined;
  Almanac: undefined;
  Alarms: undefined;
  Places: { returnTab: 'Today' | 'Almanac' } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  GoldenHour: { period?: DayPeriod };
  Glossary: { term?: GlossaryTerm };
  About: undefined;
  AlarmEditor: AlarmEditorParams;
  PlaceEditor: undefined;
};

export type TabName = keyof TabParamList;
export type TabScreenProps<Name extends TabName> = BottomTabScreenProps<TabParamList, Name>;
export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation` throughout the app.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
