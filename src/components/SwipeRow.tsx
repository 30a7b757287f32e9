import { type PropsWithChildren, type ReactElement, useState } from 'react';
import type { AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook, RADII, SPACING } from '@/theme';

import { ControlText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Exposes swipe actions to screen readers. Spread the result on the row's focusable element. */
export function getAccessibilityActionProps(actions: readonly SwipeAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** Reveals `actions` when the user swipes left. */
export function SwipeRow({
  actions,
  children,
}: PropsWithChildren<{ actions: readonly SwipeAction[] }>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function renderActions(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ): ReactElement {
    return (
      <Row aria-hidden={!isOpen} gap="sm" style={styles.actions}>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            style={[styles.action, isDestructive && styles.destructiveAction]}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
          >
            <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'text'} />
            <ControlText variant="captionMedium" color={isDestructive ? 'danger' : 'text'}>
              {label}
            </ControlText>
          </Touchable>
        ))}
      </Row>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      rightThreshold={SPACING.xxl}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { overflow: 'visible' },
  actions: { alignItems: 'stretch', paddingLeft: SPACING.sm },
  action: {
    width: 66,
    gap: SPACING.xs,
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  destructiveAction: { backgroundColor: colors.dangerSurface },
}));
