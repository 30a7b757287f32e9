import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { clamp } from '@/domain/math';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { DialIllustration } from './DialIllustration';
import { Column } from './Stack';

/** Height that the bars, the text and two buttons need. */
const RESERVED_HEIGHTS = { sun: 400, bell: 460 };

interface EmptyStateProps extends PropsWithChildren {
  subject: 'sun' | 'bell';
  title: string;
  message: string;
}

/** Fills a screen that has no content yet. `children` are its buttons. */
export function EmptyState({ subject, title, message, children }: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <Column gap="xl" style={styles.container}>
      <DialIllustration
        subject={subject}
        size={clamp(height - RESERVED_HEIGHTS[subject], 110, 240)}
      />
      <Column gap="sm">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      <Column gap="sm" style={styles.buttons}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  buttons: { alignSelf: 'stretch' },
});
