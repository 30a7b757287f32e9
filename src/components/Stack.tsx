import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({ style, ...stackProps }: StackProps): ReactElement {
  return <Column style={[styles.row, style]} {...stackProps} />;
}

/** Pushes its children to both ends, and wraps them when they do not fit. */
export function SplitRow({ style, ...stackProps }: StackProps): ReactElement {
  return <Row style={[styles.split, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  split: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: SPACING.sm },
});
