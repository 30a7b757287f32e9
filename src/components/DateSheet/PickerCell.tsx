import type { ReactElement } from 'react';

import { type ColorName, createStyleHook, RADII } from '@/theme';

import { ControlText } from '../AppText';
import { Touchable, type TouchableProps } from '../Touchable';

interface PickerCellProps extends TouchableProps {
  label: string;
  isSelected: boolean;
  isToday?: boolean;
}

/** A day, month or year in the date sheet. */
export function PickerCell({
  label,
  isSelected,
  isToday,
  style,
  ...touchableProps
}: PickerCellProps): ReactElement {
  const styles = useStyles();
  const unselectedColor: ColorName = isToday ? 'accent' : 'text';

  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <ControlText
        variant={isSelected || isToday ? 'bodyStrong' : 'bodyMedium'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        align="center"
        isTabular
      >
        {label}
      </ControlText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { borderRadius: RADII.field },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.primary },
}));
