import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useActions, useServices } from '@/hooks';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { AlarmEditorScreen } from '@/screens/AlarmEditor/AlarmEditorScreen';
import { GlossaryScreen } from '@/screens/Glossary/GlossaryScreen';
import { GoldenHourScreen } from '@/screens/GoldenHour/GoldenHourScreen';
import { PlaceEditorScreen } from '@/screens/PlaceEditor/PlaceEditorScreen';
import { type Theme, useTheme } from '@/theme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { notificationTaps } = useServices();
  const { setActivePlace, setSelectedDate } = useActions();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return notificationTaps.subscribe(({ placeId, date }) => {
      void setActivePlace(placeId);
      setSelectedDate(date);
      navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
  }, [isReady, notificationTaps, navigationRef, setActivePlace, setSelectedDate]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(useTheme())}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="GoldenHour" component={GoldenHourScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {/* Not native modals: a sheet is then the only presented view controller on iOS,
            so it can close together with its editor. */}
        <Stack.Group
          screenOptions={{
            gestureEnabled: false,
            animation: isMotionReduced ? 'none' : 'slide_from_bottom',
            animationDuration: 300,
          }}
        >
          <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
          <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
