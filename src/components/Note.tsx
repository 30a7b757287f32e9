import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A short remark with an icon. */
export function Note({ icon, text, color = 'textMuted' }: NoteProps): ReactElement {
  return (
    <Row gap="sm" style={styles.note}>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** A field's error. A screen reader announces it when it appears. */
export function ErrorNote({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Note icon="alert-circle" text={message} color="danger" /> : null;
}

const styles = StyleSheet.create({ note: { alignItems: 'flex-start' }, text: { flexShrink: 1 } });
