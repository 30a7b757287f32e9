import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText, useIsCompact } from '@/hooks';
import { type ColorName, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ErrorNote } from './Note';
import { Column, Row, SplitRow } from './Stack';
import { Touchable } from './Touchable';

export interface ListRowProps {
  /** Decorative: large text takes its space. */
  leading?: ReactNode;
  title: string | ReactElement;
  titleColor?: ColorName;
  subtitle?: string | ReactElement;
  /** Moves below the title when both do not fit on one line. */
  value?: string | ReactElement;
  /** Stays in its column, while a long title wraps. */
  time?: string | ReactElement;
  trailing?: ReactNode;
}

export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  value,
  time,
  trailing,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const timeText =
    typeof time === 'string' ? (
      <AppText variant="bodyStrong" color={titleColor} isTabular>
        {time}
      </AppText>
    ) : (
      time
    );

  return (
    <Row gap={isCompact ? 'sm' : 'md'} style={styles.row}>
      {!hasLargeText && leading}
      <SplitRow isFlexible style={styles.content}>
        <Column style={styles.titles}>
          {typeof title === 'string' ? (
            <AppText variant={isCompact ? 'subheadMedium' : 'bodyMedium'} color={titleColor}>
              {title}
            </AppText>
          ) : (
            title
          )}
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
          {hasLargeText && <Row>{timeText}</Row>}
        </Column>
        {typeof value === 'string' ? (
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.titles}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </SplitRow>
      {!hasLargeText && timeText}
      {trailing}
    </Row>
  );
}

interface LinkRowProps extends ListRowProps {
  error?: string;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function LinkRow({ error, onPress, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <ListRow
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        {...rowProps}
      />
      {error !== undefined && (
        <Column style={styles.error}>
          <ErrorNote message={error} />
        </Column>
      )}
    </Touchable>
  );
}

export interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a picker. */
export function OptionRow({ isSelected, onPress, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <ListRow
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        }
        {...rowProps}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: SPACING.sm },
  content: { rowGap: SPACING.xs },
  error: { marginBottom: SPACING.md },
  titles: { flexShrink: 1 },
});
