import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

const MIN_REGULAR_WIDTH = 370;
const MIN_COMPACT_WIDTH = 310;

/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 62;

/** True on a narrow phone or with enlarged text, where side-by-side content must stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True when text is so large that a long word needs the full width of a card. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COMPACT_WIDTH;
}

/** Inner width of a full-width card. It needs no layout pass, so charts draw in the first frame. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 4 * SPACING.lg;
}

/** Style of a screen's scrolled content, which must clear the home bar and a floating tab bar. */
export function useContentStyle(screenKind: 'tab' | 'stack'): ViewStyle {
  const tabBarHeight = screenKind === 'tab' ? TAB_BAR_HEIGHT : 0;
  return {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: useSafeAreaInsets().bottom + tabBarHeight + SPACING.xl,
  };
}
