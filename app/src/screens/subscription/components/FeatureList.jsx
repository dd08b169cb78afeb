import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconTile, Row } from '../../../components/index.js';

const FEATURES = [
  {
    id: 'lifts',
    icon: 'barbell',
    color: 'lift',
    title: 'Strength plan',
    subtitle: 'Built for your equipment and time',
  },
  {
    id: 'runs',
    icon: 'footsteps',
    color: 'run',
    title: 'Running plan',
    subtitle: 'Matched to your level and paces',
  },
  {
    id: 'menu',
    icon: 'restaurant',
    color: 'success',
    title: 'Daily menu',
    subtitle: 'In grams, with macros per meal',
  },
  {
    id: 'checkIns',
    icon: 'trending-up',
    color: 'lift',
    title: 'Weekly check-ins',
    subtitle: 'Next week adapts to this one',
  },
  {
    id: 'assistants',
    icon: 'sparkles',
    color: 'assistant',
    title: 'Coach, assistant and photos',
    subtitle: 'Ask, swap, or snap your plate',
  },
];

/** An entry of `examplesById` replaces that feature's subtitle. */
export function FeatureList({ isLocked = false, examplesById = {} }) {
  return (
    <Card>
      {FEATURES.map(({ id, icon, color, title, subtitle }) => (
        <Row key={id} gap="md">
          <IconTile icon={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {examplesById[id] ?? subtitle}
            </AppText>
          </View>
          {isLocked && <Icon name="lock-closed" size={16} color="textSecondary" />}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
