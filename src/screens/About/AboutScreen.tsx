import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  DialIllustration,
  IconBadge,
  ListCard,
  ListRow,
  Row,
  Screen,
  StackHeader,
} from '@/components';
import { useContentStyle } from '@/hooks';
import { translate } from '@/locales';
import { SPACING } from '@/theme';

import { version } from '../../../package.json';

const SECTIONS = [
  { key: 'method', icon: 'calculator' },
  { key: 'limits', icon: 'partly-sunny' },
  { key: 'privacy', icon: 'lock-closed' },
] as const;

const CREDITS = ['astronomy', 'cities', 'zones', 'map', 'fonts', 'icons'] as const;

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title={translate('about.title')} />
      <ScrollView contentContainerStyle={useContentStyle('stack')}>
        <Card sky="golden" style={styles.hero}>
          <DialIllustration size={148} subject="sun" />
          <Column gap="xs">
            <AppText variant="title" color="onSky" align="center">
              {translate('common.appName')}
            </AppText>
            <AppText variant="subhead" color="onSky" align="center">
              {translate('about.tagline')}
            </AppText>
            <AppText variant="captionMedium" color="onSky" align="center">
              {translate('about.version', { version })}
            </AppText>
          </Column>
        </Card>
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key}>
            <Row gap="md">
              <IconBadge icon={icon} />
              <Column isFlexible>
                <AppText role="heading" variant="headline">
                  {translate(`about.${key}.title`)}
                </AppText>
              </Column>
            </Row>
            <AppText variant="subhead" color="textMuted">
              {translate(`about.${key}.body`)}
            </AppText>
          </Card>
        ))}
        <ListCard title={translate('about.creditsTitle')}>
          {CREDITS.map((key) => (
            <ListRow
              key={key}
              title={translate(`about.credits.${key}.title`)}
              subtitle={translate(`about.credits.${key}.source`)}
            />
          ))}
        </ListCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', padding: SPACING.xl } });
