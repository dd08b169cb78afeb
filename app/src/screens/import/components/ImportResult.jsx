import { useNavigation } from '@react-navigation/native';
import { useImportUnits } from '../useImportUnits.js';
import { ImportHero } from './ImportHero.jsx';
import { SuggestedAnswers } from './SuggestedAnswers.jsx';
import {
  Button,
  HERO_TONES,
  ListCard,
  ListRow,
  Note,
  Screen,
  ScreenHeader,
} from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';

/** `suggestions` are the intake answers that history has filled in, or null. */
export function ImportResult({ counts, suggestions, onImportMore }) {
  const navigation = useNavigation();
  const units = useImportUnits();
  const hasProfile = useProfile() !== undefined;

  return (
    <Screen
      header={<ScreenHeader title="Import history" hasBackButton />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <ImportHero
        counts={counts}
        tone={HERO_TONES.success}
        icon="download"
        overline="Imported"
        title="Your history is in"
        message="Your records and charts include it."
      />
      <ListCard>
        {hasProfile && (
          <ListRow
            icon="trending-up"
            color="success"
            title="See your progress"
            onPress={() => navigation.navigate('Progress')}
          />
        )}
        {hasProfile && (
          <ListRow
            icon="time"
            color="freeze"
            title="Browse your history"
            onPress={() => navigation.navigate('History', undefined, { pop: true })}
          />
        )}
        <ListRow icon="download" color="lift" title="Import another file" onPress={onImportMore} />
      </ListCard>
      {suggestions && <SuggestedAnswers suggestions={suggestions} units={units} />}
      <Note>You can undo it at any time, in Your data › Import history.</Note>
    </Screen>
  );
}
