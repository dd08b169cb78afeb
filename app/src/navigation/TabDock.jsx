import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, SyncIndicator } from '../components/index.js';
import { AssistantButton } from '../screens/assistant/AssistantButton.jsx';
import { OpenRunBar } from '../screens/recording/components/OpenRunBar.jsx';
import { RestTimerBar } from '../screens/workout/components/RestTimerBar.jsx';
import { SPACING, createTint, useTheme } from '../theme/index.js';
import { TabBar } from './TabBar.jsx';

/** Everything that floats over the bottom of a tab. Screens pad their content by its height. */
export function TabDock({ state, navigation }) {
  const { colors } = useTheme();
  const fadeColors = [createTint(colors.background, 0), colors.background];
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const tab = state.routes[state.index];

  return (
    <View
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      <LinearGradient colors={fadeColors} locations={[0, 0.2]} style={styles.fade} />
      <SyncIndicator />
      <OpenRunBar />
      <RestTimerBar />
      <Row gap="xs">
        <TabBar state={state} navigation={navigation} />
        <AssistantButton tabName={tab.name} sessionId={tab.params?.sessionId} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  fade: {
    position: 'absolute',
    top: -SPACING.md,
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
