import { type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '@/hooks';
import { translate } from '@/locales';
import { createStyleHook, RADII, SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

const SLIDE_DISTANCE = 320;
const SLIDE_DURATION_MS = 280;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  onShow?: () => void;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, onShow, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const progress = useEntranceProgress(SLIDE_DURATION_MS);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.md }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, slide]}
        >
          <Row gap="sm" style={styles.header}>
            <Column isFlexible>
              <AppText role="heading" variant="heading" numberOfLines={3}>
                {title}
              </AppText>
            </Column>
            <IconButton
              icon="close"
              label={translate('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </Row>
          <View style={styles.content}>{children}</View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The scrolling content of a sheet that holds no virtualized list. */
export function SheetBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  closeButton: { alignSelf: 'flex-start', borderRadius: RADII.pill },
  content: { flexShrink: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
