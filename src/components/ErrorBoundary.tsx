import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { translate } from '@/locales';
import { createStyleHook, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';

/** Uses neither the store nor the navigator, since either may be what failed. */
function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Column style={styles.badge}>
        <Icon name="partly-sunny" size={56} color="accent" />
      </Column>
      <Column gap="sm">
        <AppText role="heading" variant="heading" align="center">
          {translate('crash.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {translate('crash.message')}
        </AppText>
      </Column>
      <Button label={translate('crash.restart')} onPress={onRestart} />
    </ScrollView>
  );
}

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Runs before the children are mounted again. */
  onReset: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  handleRestart = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={this.handleRestart} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xxl },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 120,
    height: 120,
    borderRadius: 60,
    backgroundColor: colors.accentSurface,
  },
}));
