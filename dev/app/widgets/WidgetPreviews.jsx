import { useTheme } from '@kilomile/app/src/theme/index.js';
import { ScrollView, StyleSheet } from 'react-native';
import { DevAction } from '../DevAction.jsx';
import { useDevStore } from '../devStore.js';
import { HomeWidgetPreviews } from './HomeWidgetPreviews.jsx';
import { LiveActivityPreviews } from './LiveActivityPreviews.jsx';

/** Covers the app with what a phone would show outside it. It works only in a browser. */
export function WidgetPreviews() {
  const { colors } = useTheme();
  const liveContent = useDevStore((state) => state.liveContent);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.input }]}
      contentContainerStyle={styles.content}
    >
      <DevAction
        label="Back to the app"
        onPress={() => useDevStore.setState({ isWidgetPreviewOpen: false })}
      />
      {liveContent && <LiveActivityPreviews content={liveContent} />}
      <HomeWidgetPreviews />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: 12 },
});
