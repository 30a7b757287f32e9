import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '@/locales';
import { createStyleHook, SPACING, TOUCH_SIZE, useTheme } from '@/theme';

import { ControlText } from './AppText';
import { CONTROL_TONES, type ControlTone } from './controlTones';
import { IconButton } from './IconButton';
import { Row } from './Stack';

export function ScreenStatusBar({
  isOverSky = false,
}: {
  isOverSky?: boolean;
}): ReactElement | null {
  const { scheme } = useTheme();
  return useIsFocused() ? (
    <StatusBar style={isOverSky || scheme === 'dark' ? 'light' : 'dark'} />
  ) : null;
}

/** The root of a screen whose content starts below the status bar. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <ScreenStatusBar />
      {children}
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <Row gap="sm" style={styles.header}>
      <ControlText role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </ControlText>
      {action}
    </Row>
  );
}

interface StackHeaderProps {
  title: string;
  exit?: 'back' | 'cancel';
  tone?: ControlTone;
}

/** The centred title of a pushed or modal screen. */
export function StackHeader({
  title,
  exit = 'back',
  tone = 'muted',
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={translate(`common.${exit}`)}
        tone={tone}
        onPress={navigation.goBack}
      />
      <ControlText
        role="heading"
        variant="headline"
        color={CONTROL_TONES[tone].foreground}
        align="center"
        style={styles.stackTitle}
      >
        {title}
      </ControlText>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: TOUCH_SIZE + 2 * SPACING.sm, paddingHorizontal: SPACING.lg },
  tabTitle: { flexGrow: 1, marginLeft: SPACING.sm },
  stackTitle: { flex: 1, marginRight: TOUCH_SIZE },
}));
