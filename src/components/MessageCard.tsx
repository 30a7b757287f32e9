import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';

interface MessageCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** The empty state of a list. `children` are its buttons. */
export function MessageCard({ icon, title, message, children }: MessageCardProps): ReactElement {
  return (
    <Card>
      <Column gap="sm" style={styles.message}>
        <IconBadge icon={icon} />
        <AppText role="heading" variant="time" align="center">
          {title}
        </AppText>
        <AppText variant="subhead" color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'center', padding: SPACING.sm } });
