import { isMealPending } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMealCheck } from '../hooks/useMealCheck.js';
import { useMealEditor } from '../hooks/useMealEditor.js';

/** Logs a planned `meal` whose day has come, brings back a skipped one, or else leaves the screen. */
export function MealFooter({ meal }) {
  const navigation = useNavigation();
  const today = useToday();
  const saveCheck = useMealCheck(meal);
  const { toggleSkip } = useMealEditor(meal);
  const { date, slot } = meal;

  function leaveScreen() {
    // A second tap on "I ate this" reaches Done while the screen is closing.
    if (navigation.isFocused()) navigation.goBack();
  }

  const [logMeal] = useAsyncAction(() => saveCheck(true, leaveScreen));

  if (meal.isSkipped) return <Button label={`Don’t skip ${slot}`} onPress={toggleSkip} />;
  if (!isMealPending(meal) || date > today) return <Button label="Done" onPress={leaveScreen} />;

  return (
    <Row isWrapping>
      <Button
        label="I had something else"
        aria-label={`I had something else for ${slot}`}
        variant="secondary"
        style={styles.button}
        onPress={() => navigation.replace('AddFood', { date, slot })}
      />
      <Button label="I ate this" style={styles.button} onPress={logMeal} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
