import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, useTheme } from '@/theme';

import { ControlText } from './AppText';
import { type ControlTone, CONTROL_TONES } from './controlTones';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: ControlTone;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  tone = 'muted',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = CONTROL_TONES[tone];

  return (
    <Touchable
      style={[styles.chip, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <ControlText variant="subheadStrong" color={foreground} style={styles.label}>
        {label}
      </ControlText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
