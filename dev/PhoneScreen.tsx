import { App } from '@/App';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Preview } from './createPreview';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 26, left: 0, right: 0 };
const PLAIN_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** The app with the safe-area insets of a phone of the window's size. */
export function PhoneScreen({ services, store }: Preview): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={height < MIN_NOTCHED_HEIGHT ? PLAIN_INSETS : NOTCHED_INSETS}>
        {/* A phone draws no focus ring and selects no text during a swipe. */}
        <style>{'input { outline: none } body { user-select: none }'}</style>
        <App services={services} store={store} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
