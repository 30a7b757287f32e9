import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useRef,
  useState,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentStyle } from '@/hooks';
import { createStyleHook, SKY_GRADIENTS, type SkyName, SPACING, useTheme } from '@/theme';

import { ScreenStatusBar } from './Screen';
import { Sky } from './Sky';

/** How far the first card reaches up into the sky. */
const CARD_OVERLAP = 60;

type ScrollRegion = 'top' | 'sky' | 'content';

interface SkyScreenProps extends PropsWithChildren {
  sky: SkyName;
  screenKind: 'tab' | 'stack';
  /** Drawn over the sky. */
  hero: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen that starts with a sky. Once scrolled, the status bar gets a solid backing. */
export function SkyScreen({
  sky,
  screenKind,
  hero,
  scrollRef,
  children,
}: SkyScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const contentStyle = useContentStyle(screenKind);
  const skyHeightRef = useRef(Infinity);
  const [region, setRegion] = useState<ScrollRegion>('top');
  const [zenithColor] = SKY_GRADIENTS[sky];
  const backingColors = { top: 'transparent', sky: zenithColor, content: colors.background };

  function getRegion(scrollOffset: number): ScrollRegion {
    if (scrollOffset <= SPACING.sm) return 'top';
    return scrollOffset < skyHeightRef.current - topInset ? 'sky' : 'content';
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOverSky={region !== 'content'} />
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setRegion(getRegion(nativeEvent.contentOffset.y))}
      >
        {/* Continues the sky when the user pulls down past the top. */}
        <View style={[styles.strip, { top: -height, height, backgroundColor: zenithColor }]} />
        <View
          style={[styles.hero, { paddingTop: topInset }]}
          onLayout={({ nativeEvent }) => {
            skyHeightRef.current = nativeEvent.layout.height;
          }}
        >
          <Sky sky={sky} />
          {hero}
        </View>
        <View style={contentStyle}>{children}</View>
      </ScrollView>
      <View style={[styles.strip, { height: topInset, backgroundColor: backingColors[region] }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: { paddingBottom: CARD_OVERLAP + SPACING.md, marginBottom: -CARD_OVERLAP },
  strip: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
