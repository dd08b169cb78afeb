import { formatCount, mealDescriptionFormSchema, resolveDescribedFoods } from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, Row, TextField } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useServices } from '../../../stores/AppContext.js';
import { useModelRequest } from '../hooks/useModelRequest.js';
import { useVoiceInput } from '../hooks/useVoiceInput.js';
import { MicrophoneNotice } from './MicrophoneNotice.jsx';
import { RecorderBar } from './RecorderBar.jsx';

function describeUnresolved(foundCount) {
  const advice = 'Try other words or a weight, or close this and search.';
  if (foundCount === 0) return `No food found in that. ${advice}`;
  return `Found ${formatCount(foundCount, 'food')}, but not this. ${advice}`;
}

export function MealDescriptionForm({ initialText, onFindItems, onDone }) {
  const { device } = useServices();
  const sendModelRequest = useModelRequest();
  const customFoods = useRecordList('customFood');
  const customRecipes = useRecordList('customRecipe');
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: createResolver(mealDescriptionFormSchema),
    defaultValues: { text: initialText },
  });

  const [findFoods, isFinding] = useAsyncAction(async (request) => {
    const { foods } = await sendModelRequest('/assistant/meal-description', request);
    const { items, unresolvedNames } = resolveDescribedFoods(foods, { customFoods, customRecipes });
    onFindItems(items.map((item) => ({ ...item, id: device.createId() })));
    if (items.length > 0 && unresolvedNames.length === 0) {
      onDone();
      return;
    }
    // Only what was not found stays, so that a second try adds nothing twice.
    if (items.length > 0) setValue('text', unresolvedNames.join(', '));
    setError('text', { message: describeUnresolved(items.length) });
  });
  const submitForm = handleSubmit(({ text }) => findFoods({ requestId: device.createId(), text }));

  const voiceInput = useVoiceInput((text) => {
    setValue('text', text);
    submitForm();
  });
  const isListening = ['recording', 'transcribing'].includes(voiceInput.status);

  return (
    <>
      <FormField
        as={TextField}
        control={control}
        name="text"
        label="What you had"
        placeholder="Two eggs, a slice of toast and a large latte"
        multiline
      />
      {voiceInput.status === 'denied' && <MicrophoneNotice />}
      {isListening ? (
        <RecorderBar voiceInput={voiceInput} />
      ) : (
        <Row>
          <Button
            label="Speak"
            icon="mic"
            variant="secondary"
            isDisabled={isFinding}
            style={styles.button}
            onPress={voiceInput.startRecording}
          />
          <Button
            label="Find foods"
            isLoading={isFinding}
            style={styles.button}
            onPress={submitForm}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
