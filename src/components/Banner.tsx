import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: 'accent' | 'danger';
  action?: { label: string; onPress: () => void };
}

/** A problem together with its remedy. */
export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Row
      role="alert"
      gap="md"
      style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Icon name={icon} color={tone} />
      <Column isFlexible>
        <AppText variant="subheadStrong">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="subheadStrong" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: SPACING.lg, borderRadius: RADII.button },
  action: { marginBottom: -SPACING.md },
});
