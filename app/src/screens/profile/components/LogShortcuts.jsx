import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile, PressableScale } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

const SHORTCUTS = [
  { routeName: 'Progress', title: 'Progress', icon: 'stats-chart', color: 'success' },
  { routeName: 'History', title: 'History', icon: 'time', color: 'freeze' },
  { routeName: 'StreakHistory', title: 'Streak history', icon: 'flame', color: 'run' },
];

export function LogShortcuts() {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      {SHORTCUTS.map(({ routeName, title, icon, color }) => (
        <PressableScale
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} color={color} />
          <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        </PressableScale>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: SPACING.md },
  shortcut: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
