import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, showToast } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

/** The ways in which the athlete can overrule the derivation on the Targets screen. */
export function TargetsActions({ targets }) {
  const navigation = useNavigation();
  const { measuredExpenditure } = useProfile();
  const updateProfile = useUpdateProfile();

  async function restoreFormula() {
    const action = { label: 'Undo', onPress: () => updateProfile({ measuredExpenditure }) };
    if (await updateProfile({ measuredExpenditure: null }))
      showToast('Your targets follow the formula', { action });
  }

  return (
    <ListCard>
      <ListRow
        icon="create-outline"
        title={targets.source === 'custom' ? 'Edit my own targets' : 'Set my own targets'}
        onPress={() => navigation.navigate('CustomTargets')}
      />
      {targets.source === 'measured' && (
        <ListRow
          icon="refresh"
          title="Go back to the formula"
          trailing={null}
          onPress={restoreFormula}
        />
      )}
    </ListCard>
  );
}
