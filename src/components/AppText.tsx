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
  const typeStyle = TYPOGRAPHY[variant];
  const isLarge = typeStyle.fontSize >= MIN_LARGE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.text}
      style={[
        typeStyle,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

/** One line of text in a control or chart whose size is fixed. */
export function ControlText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} {...props} />;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
