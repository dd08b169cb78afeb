import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACING } from '../../theme/index.js';
import { ToastMessage } from './ToastMessage.jsx';

const TOAST_RENDERERS = {
  message: ({ text1, props, isVisible, hide }) =>
    text1 ? <ToastMessage message={text1} isVisible={isVisible} onHide={hide} {...props} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const visibleToastRef = useRef(null);

  // A sheet's host unmounts when the sheet closes, so its toast continues in the root's host.
  useEffect(
    () => () => {
      if (visibleToastRef.current) Toast.show(visibleToastRef.current);
    },
    [],
  );

  function setVisibleToast(toast) {
    visibleToastRef.current = toast;
  }

  return (
    <Toast
      type="message"
      config={TOAST_RENDERERS}
      topOffset={insets.top + SPACING.sm}
      onShow={setVisibleToast}
      onHide={() => setVisibleToast(null)}
    />
  );
}
