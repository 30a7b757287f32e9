// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import {
  createDeviceServices,
  defineBackgroundTasks,
  registerRescheduleTask,
  showNotificationsInForeground,
} from '@/services/device';
import { createAppStore } from '@/store';

const services = createDeviceServices();
const store = createAppStore(services);

defineBackgroundTasks(store.actions);
showNotificationsInForeground();
void SplashScreen.preventAutoHideAsync();

function handleReady(): void {
  SplashScreen.hide();
  void registerRescheduleTask();
}

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, store, onReady: handleReady }),
  );
}

registerRootComponent(Root);
