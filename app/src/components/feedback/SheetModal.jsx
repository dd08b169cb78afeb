import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_MARGIN, SPACING, useTheme } from '../../theme/index.js';
import { SheetHeader } from './SheetHeader.jsx';
import { IsPresentedContext, useModalLifecycle } from './useModalLifecycle.js';

/** The presentation of a bottom sheet. Screens use `Sheet`, which also queues it. */
export function SheetModal({
  isVisible,
  onClose,
  onHidden,
  footer,
  overlay,
  isTall = false,
  isScrollable = true,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isPresented, lifecycleProps } = useModalLifecycle({ isVisible, onHidden });

  return (
    <Modal
      {...lifecycleProps}
      aria-label={headerProps.title}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.fill, { backgroundColor: colors.backdrop }]}
        />
      }
      backdropOpacity={0.6}
      backdropTransitionOutTiming={1}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationOutTiming={200}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <IsPresentedContext value={isPresented}>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.keyboardArea, { paddingTop: insets.top + SPACING.xxxl }]}
        >
          {/* On Android a modal is a separate window, which needs its own gesture root. */}
          <GestureHandlerRootView
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isTall && styles.fill,
              { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.sm },
            ]}
          >
            <SheetHeader onClose={onClose} {...headerProps} />
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </GestureHandlerRootView>
        </KeyboardAvoidingView>
        {overlay}
      </IsPresentedContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
