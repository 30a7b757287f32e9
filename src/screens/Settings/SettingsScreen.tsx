import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import {
  Deferred,
  IconBadge,
  type IconName,
  LinkRow,
  ListCard,
  ListRow,
  Screen,
  SegmentedControl,
  type SegmentedControlProps,
  StorageBanner,
  TabHeader,
} from '@/components';
import { ANGLE_UNITS, THEME_MODES } from '@/domain/settings';
import { useActions, useAppState, useContentStyle } from '@/hooks';
import { formatAngle, translate } from '@/locales';

import { DefaultPlaceRow } from './DefaultPlaceRow';
import { PermissionsRow } from './PermissionsRow';
import { TestAlarmRow } from './TestAlarmRow';

const EXAMPLE_ANGLE_DEG = 12.5;

function ChoiceRow<Value>({
  icon,
  ...controlProps
}: SegmentedControlProps<Value> & { icon: IconName }): ReactElement {
  return (
    <ListRow
      leading={<IconBadge icon={icon} />}
      title={controlProps.label}
      value={<SegmentedControl {...controlProps} />}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const settings = useAppState((state) => state.settings);
  const { updateSettings } = useActions();

  return (
    <Screen>
      <TabHeader title={translate('tabs.Settings')} />
      <Deferred>
        <ScrollView contentContainerStyle={useContentStyle('tab')}>
          <StorageBanner />
          <ListCard>
            <ChoiceRow
              icon="time"
              label={translate('settings.time')}
              values={[false, true]}
              selectedValue={settings.use24h}
              getLabel={(use24h) => translate(use24h ? 'settings.clock24h' : 'settings.clock12h')}
              onChange={(use24h) => updateSettings({ use24h })}
            />
            <ChoiceRow
              icon="compass"
              label={translate('settings.angles')}
              values={ANGLE_UNITS}
              selectedValue={settings.angleUnit}
              getLabel={(angleUnit) => formatAngle(EXAMPLE_ANGLE_DEG, angleUnit)}
              onChange={(angleUnit) => updateSettings({ angleUnit })}
            />
            <ChoiceRow
              icon="contrast"
              label={translate('settings.theme')}
              values={THEME_MODES}
              selectedValue={settings.themeMode}
              getLabel={(themeMode) => translate(`settings.themes.${themeMode}`)}
              onChange={(themeMode) => updateSettings({ themeMode })}
            />
            <DefaultPlaceRow />
          </ListCard>
          <ListCard title={translate('settings.alarmsAndLocation')}>
            <PermissionsRow />
            <TestAlarmRow />
          </ListCard>
          <ListCard title={translate('settings.learnMore')}>
            <LinkRow
              leading={<IconBadge icon="library" />}
              title={translate('glossary.title')}
              onPress={() => navigation.navigate('Glossary', {})}
            />
            <LinkRow
              leading={<IconBadge icon="information-circle" />}
              title={translate('about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </ListCard>
        </ScrollView>
      </Deferred>
    </Screen>
  );
}
