import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY, useTheme } from '@/theme';

const MIN_LARGE_FONT_SIZE = 22;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Digits of equal width, for times in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, ...typeStyle } = TYPOGRAPHY[variant];
  // With a fixed line height, iOS can shrink a line with `adjustsFontSizeToFit` to 4 pt, and Android
  // scales it beyond `maxFontSizeMultiplier`. A single line therefore keeps the font's own.
  const lineStyle = textProps.numberOfLines === 1 ? styles.singleLine : { lineHeight };
  const isLarge = typeStyle.fontSize >= MIN_LARGE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.heading : MAX_FONT_SCALE.text}
      style={[
        typeStyle,
        lineStyle,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

/** One line of text in a control whose size is fixed. */
export function ControlText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.control} {...props} />;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  singleLine: { includeFontPadding: false },
});
