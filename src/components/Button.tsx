import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, createStyleHook, RADII, SPACING, useTheme } from '@/theme';

import { AppText } from './AppText';
import { PrimaryFill } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  plain: 'text',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Pick<TouchableProps, 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, variant !== 'plain' && styles.filled, style]}
    >
      {variant === 'primary' && <PrimaryFill borderRadius={RADII.button} />}
      <Row gap="sm" style={styles.content}>
        {isBusy && <ActivityIndicator color={colors[color]} />}
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { minHeight: 52, borderRadius: RADII.button, padding: SPACING.sm },
  filled: { backgroundColor: colors.surfaceMuted },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1 },
}));
