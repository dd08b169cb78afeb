import { createContext, useContext, useState } from 'react';
import { Platform } from 'react-native';

/** False inside a sheet until it has finished opening. */
export const IsPresentedContext = createContext(true);

/**
 * Returns `isPresented`, and the `lifecycleProps` for react-native-modal. iOS drops a modal that is
 * presented during another's presentation or dismissal, and React Native never tries again. So a
 * nested modal waits for its parent, and `onHidden` waits for the native dismissal.
 */
export function useModalLifecycle({ isVisible, onHidden }) {
  const isParentPresented = useContext(IsPresentedContext);
  const [phase, setPhase] = useState('hidden');

  function handleDismissal() {
    setPhase('hidden');
    onHidden?.();
  }

  // `onModalHide` precedes the native dismissal, and only iOS has `onDismiss`.
  const dismissalProps =
    Platform.OS === 'ios'
      ? { onModalHide: () => setPhase('dismissing'), onDismiss: handleDismissal }
      : { onModalHide: handleDismissal };

  return {
    isPresented: phase === 'presented',
    lifecycleProps: {
      isVisible: isVisible && isParentPresented && phase !== 'dismissing',
      onModalShow: () => setPhase('presented'),
      ...dismissalProps,
    },
  };
}
