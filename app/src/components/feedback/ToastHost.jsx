import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ThemeProvider, useTheme } from '../../theme/index.js';
import { ToastMessage } from './ToastMessage.jsx';

// Leaves a screen's header and its buttons uncovered.
const TOP_OFFSET = 68;
const LARGE_TEXT_TOP_OFFSET = 100;

export function ToastHost() {
  const { isLargeText } = useTheme();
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

  function renderMessage({ text1, props, isVisible, hide }) {
    if (!text1) return null;
    // A light toast would look like a part of the card under it.
    return (
      <ThemeProvider isAlwaysDark>
        <ToastMessage message={text1} isVisible={isVisible} onHide={hide} {...props} />
      </ThemeProvider>
    );
  }

  return (
    <Toast
      type="message"
      config={{ message: renderMessage }}
      topOffset={insets.top + (isLargeText ? LARGE_TEXT_TOP_OFFSET : TOP_OFFSET)}
      onShow={setVisibleToast}
      onHide={() => setVisibleToast(null)}
    />
  );
}
