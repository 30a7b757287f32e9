import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntranceProgress } from '@/hooks';
import { SKY_GRADIENTS, type SkyName } from '@/theme';

import { GradientFill } from './Gradient';

const CROSS_FADE_DURATION_MS = 700;

function FadingSky({ sky }: { sky: SkyName }): ReactElement {
  const progress = useEntranceProgress(CROSS_FADE_DURATION_MS);
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <GradientFill colors={SKY_GRADIENTS[sky]} />
    </Animated.View>
  );
}

/** Fills its parent, and cross-fades when `sky` changes. */
export function Sky({ sky }: { sky: SkyName }): ReactElement {
  const [layers, setLayers] = useState({ previous: sky, current: sky });
  if (layers.current !== sky) setLayers({ previous: layers.current, current: sky });

  return (
    <>
      <GradientFill colors={SKY_GRADIENTS[layers.previous]} />
      {layers.previous !== sky && <FadingSky key={sky} sky={sky} />}
    </>
  );
}
