import { StyleSheet } from 'react-native';
import { Card, Icon, ListRow } from '../../../components/index.js';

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
      {FEATURES.map(({ id, subtitle, ...rowProps }) => (
        <ListRow
          key={id}
          subtitle={examplesById[id] ?? subtitle}
          trailing={isLocked && <Icon name="lock-closed" size={16} color="textSecondary" />}
          style={styles.row}
          {...rowProps}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
