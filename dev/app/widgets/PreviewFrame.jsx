import { Pressable, StyleSheet } from 'react-native';
import { useDevStore } from '../devStore.js';

/** One surface of the phone's system. A press opens `url` in the app. */
export function PreviewFrame({ label, url, style, children }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => useDevStore.setState({ pressedLink: { url }, isWidgetPreviewOpen: false })}
      style={[styles.frame, style]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 22, overflow: 'hidden' },
});
