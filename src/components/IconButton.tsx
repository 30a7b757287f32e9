import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, TOUCH_SIZE, useTheme } from '@/theme';

import { PrimaryFill } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const BORDER_RADIUS = 16;

const TONES = {
  muted: { iconColor: 'text', background: 'surfaceMuted' },
  primary: { iconColor: 'onPrimary', background: null },
  sky: { iconColor: 'onSky', background: 'skyControl' },
  plain: { iconColor: 'textMuted', background: null },
} satisfies Record<string, { iconColor: ColorName; background: ColorName | null }>;

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'muted',
  color,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { iconColor, background } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {tone === 'primary' && <PrimaryFill borderRadius={BORDER_RADIUS} />}
      <Icon name={icon} size={tone === 'plain' ? 20 : 22} color={color ?? iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, alignItems: 'center', borderRadius: BORDER_RADIUS },
});
