import { yupResolver } from '@hookform/resolvers/yup';
import { createObjectSchema, effortSchema, formatCount } from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { Button, EffortPicker, FormField, Note } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';

const formSchema = createObjectSchema({ effort: effortSchema });

function describeUncheckedSets({ loggedCount, remainingCount }) {
  if (loggedCount === 0) return 'No sets are checked, so this counts as done as planned.';
  return `${formatCount(remainingCount, 'unchecked set')} won’t be logged.`;
}

export function EffortForm({ session, completion, isDisabled, onSave }) {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { effort: session.effort },
  });
  const [submitForm] = useAsyncAction(handleSubmit(({ effort }) => onSave(effort)));

  return (
    <>
      <FormField as={EffortPicker} control={control} name="effort" />
      {session.state === 'inProgress' && completion.remainingCount > 0 && (
        <Note>{describeUncheckedSets(completion)}</Note>
      )}
      <Button label="Save workout" isDisabled={isDisabled} onPress={submitForm} />
    </>
  );
}
