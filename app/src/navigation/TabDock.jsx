import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncIndicator } from '../components/index.js';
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
    <View style={styles.dock}>
      <AssistantButton tabName={tab.name} sessionId={tab.params?.sessionId} />
      <View
        onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
        style={[styles.bars, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      >
        <LinearGradient colors={fadeColors} locations={[0, 0.45]} style={styles.fade} />
        <SyncIndicator />
        <OpenRunBar />
        <RestTimerBar />
        <TabBar state={state} navigation={navigation} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.md,
    right: -SPACING.md,
    pointerEvents: 'none',
  },
  bars: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
