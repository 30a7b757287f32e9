import { type ReactElement, useState } from 'react';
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

function getAccessibilityProps(actions: readonly SwipeAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

export type RowPressProps = AccessibilityProps & { onPress?: () => void };

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  /** Not called while the actions show: a tap then closes them. */
  onPress: () => void;
  /** Receives the props for the row's touchable element. */
  children: (pressProps: RowPressProps) => ReactElement;
}

/** Reveals `actions` when the user swipes left, and offers them to screen readers. */
export function SwipeRow({ actions, onPress, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function renderActions(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ): ReactElement {
    return (
      <Row aria-hidden={!isOpen} gap="sm" style={styles.actions}>
        {actions.map(({ label, icon, isDestructive, onPress: runAction }) => (
          <Touchable
            key={label}
            style={[styles.action, isDestructive && styles.destructiveAction]}
            onPress={() => {
              swipeable.close();
              runAction();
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
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children(isOpen ? {} : { onPress, ...getAccessibilityProps(actions) })}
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
