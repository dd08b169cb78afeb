import { listImportStats } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useImportUnits } from '../useImportUnits.js';
import { SuggestedAnswers } from './SuggestedAnswers.jsx';
import {
  Button,
  HERO_TONES,
  HeroCard,
  ListCard,
  ListRow,
  Note,
  Screen,
  ScreenHeader,
  StatRow,
} from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';

const TONE = HERO_TONES.success;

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
      <HeroCard
        tone={TONE}
        icon="checkmark-circle"
        overline="Imported"
        title="Your history is in"
        message="Your records and charts include it."
      >
        <StatRow
          stats={listImportStats(counts, units.distanceUnit)}
          align="left"
          valueColor={TONE.text}
          labelColor={TONE.text}
        />
      </HeroCard>
      <ListCard>
        {hasProfile && (
          <ListRow
            icon="trending-up"
            color="success"
            title="See your progress"
            onPress={() => navigation.navigate('Progress')}
          />
        )}
        <ListRow icon="download" color="lift" title="Import another file" onPress={onImportMore} />
      </ListCard>
      {suggestions && <SuggestedAnswers suggestions={suggestions} units={units} />}
      <Note>You can undo an import at any time, under Import history.</Note>
    </Screen>
  );
}
