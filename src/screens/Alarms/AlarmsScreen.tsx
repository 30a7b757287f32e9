import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import {
  Button,
  Column,
  Deferred,
  DeleteAlarmSheet,
  DeliveryBanner,
  EmptyState,
  IconButton,
  Screen,
  StorageBanner,
  TabHeader,
} from '@/components';
import type { Alarm } from '@/domain/alarms';
import { useActions, useAppState, useContentStyle } from '@/hooks';
import { translate } from '@/locales';
import { isStorageLoaded, selectDeliveryIssue, selectStorageIssue } from '@/store';

import { AlarmCard } from './AlarmCard';
import { ScheduleNote } from './ScheduleNote';

function NoAlarms(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      subject="bell"
      title={translate('alarms.empty.title')}
      message={translate('alarms.empty.message')}
    >
      <Button
        label={translate('alarms.empty.create')}
        onPress={() => navigation.navigate('AlarmEditor', {})}
      />
      <Button
        variant="secondary"
        label={translate('alarms.empty.golden')}
        onPress={() =>
          navigation.navigate('AlarmEditor', { eventType: 'goldenEveningStart', offsetMin: -30 })
        }
      />
    </EmptyState>
  );
}

function Banners(): ReactElement {
  return (
    <Column gap="md">
      <StorageBanner />
      <DeliveryBanner />
    </Column>
  );
}

export function AlarmsScreen(): ReactElement {
  const navigation = useNavigation();
  const { deleteAlarm } = useActions();
  const alarms = useAppState((state) => state.alarms);
  const isLoaded = useAppState(isStorageLoaded);
  const hasBanner = useAppState(
    (state) => !!(selectStorageIssue(state) ?? selectDeliveryIssue(state)),
  );
  const [alarmToDelete, setAlarmToDelete] = useState<Alarm | null>(null);

  return (
    <Screen>
      <TabHeader
        title={translate('tabs.Alarms')}
        action={
          alarms.length > 0 && (
            <IconButton
              icon="add"
              tone="primary"
              label={translate('alarms.add')}
              onPress={() => navigation.navigate('AlarmEditor', {})}
            />
          )
        }
      />
      <Deferred>
        <FlatList
          data={alarms}
          initialNumToRender={5}
          maxToRenderPerBatch={2}
          windowSize={5}
          contentContainerStyle={useContentStyle('tab')}
          renderItem={({ item }) => <AlarmCard alarm={item} onDelete={setAlarmToDelete} />}
          ListHeaderComponent={hasBanner ? Banners : null}
          ListEmptyComponent={isLoaded ? NoAlarms : null}
          ListFooterComponent={ScheduleNote}
        />
      </Deferred>
      {alarmToDelete && (
        <DeleteAlarmSheet
          alarm={alarmToDelete}
          onConfirm={() => deleteAlarm(alarmToDelete.id)}
          onClose={() => setAlarmToDelete(null)}
        />
      )}
    </Screen>
  );
}
