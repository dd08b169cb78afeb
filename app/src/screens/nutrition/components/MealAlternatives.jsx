import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useMealEditor } from '../hooks/useMealEditor.js';

/** What the athlete can do with a planned `meal`, other than eat it. */
export function MealAlternatives({ meal, style }) {
  const navigation = useNavigation();
  const { toggleSkip } = useMealEditor(meal);
  const { date, slot, isSkipped } = meal;

  return (
    <Row isWrapping style={style}>
      {date <= useToday() && (
        <Button
          label="I had something else"
          aria-label={`I had something else for ${slot}`}
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => navigation.navigate('AddFood', { date, slot })}
        />
      )}
      <Button
        label={isSkipped ? 'Don’t skip' : 'Skip meal'}
        aria-label={isSkipped ? `Don’t skip ${slot}` : `Skip meal: ${slot}`}
        variant="secondary"
        isCompact
        style={styles.button}
        onPress={toggleSkip}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
