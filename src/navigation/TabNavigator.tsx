import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurTargetView } from 'expo-blur';
import { createRef, type ReactElement, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { memoize } from '@/domain/memoize';
import { AlarmsScreen } from '@/screens/Alarms/AlarmsScreen';
import { AlmanacScreen } from '@/screens/Almanac/AlmanacScreen';
import { PlacesScreen } from '@/screens/Places/PlacesScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { TodayScreen } from '@/screens/Today/TodayScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const [getBlurTarget] = useState(() =>
    memoize((_tabName: string) => createRef<View>(), Infinity),
  );

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <BlurTargetView ref={getBlurTarget(route.name)} style={styles.screen}>
          {children}
        </BlurTargetView>
      )}
      tabBar={(props) => (
        <TabBar {...props} blurTarget={getBlurTarget(props.state.routeNames[props.state.index])} />
      )}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Almanac" component={AlmanacScreen} />
      <Tab.Screen name="Alarms" component={AlarmsScreen} />
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
