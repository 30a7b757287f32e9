import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement, RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ControlText, Icon, Row, Touchable } from '@/components';
import { TAB_BAR_HEIGHT } from '@/hooks';
import { translate } from '@/locales';
import { createStyleHook, SPACING, useTheme } from '@/theme';

import type { TabName } from './routes';

const TAB_ICONS = {
  Today: 'sunny',
  Almanac: 'book',
  Alarms: 'alarm',
  Places: 'location',
  Settings: 'settings',
} as const satisfies Record<TabName, string>;

interface TabBarProps extends BottomTabBarProps {
  /** The view behind the bar, which Android needs in order to blur it. */
  blurTarget: RefObject<View | null>;
}

export function TabBar({ state, navigation, insets, blurTarget }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();

  return (
    <View style={styles.bar}>
      <BlurView
        tint={scheme}
        intensity={60}
        blurMethod="dimezisBlurViewSdk31Plus"
        blurTarget={blurTarget}
        style={StyleSheet.absoluteFill}
      />
      <Row role="tablist" testID="tab-bar" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              // VoiceOver has no trait for a tab.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  size={22}
                  color={color}
                />
              </View>
              <ControlText variant="label" color={color}>
                {translate(`tabs.${name}`)}
              </ControlText>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: {
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', gap: 2 },
  tile: {
    width: 48,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
  selectedTile: { backgroundColor: colors.accentSurface },
}));
