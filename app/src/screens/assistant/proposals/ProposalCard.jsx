import { StyleSheet } from 'react-native';
import { Card } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { ActivityEntry } from './ActivityEntry.jsx';
import { EatenFoods } from './EatenFoods.jsx';
import { ExerciseSwaps } from './ExerciseSwaps.jsx';
import { MealChange } from './MealChange.jsx';
import { MealFits } from './MealFits.jsx';
import { ProposalActions } from './ProposalActions.jsx';
import { SessionAdjustment } from './SessionAdjustment.jsx';
import { SessionMoves } from './SessionMoves.jsx';
import { SessionSkip } from './SessionSkip.jsx';
import { WeekOverride } from './WeekOverride.jsx';

// Each takes the `entries` of its kind of proposal.
const CONTENTS_BY_KIND = {
  swapExercises: ExerciseSwaps,
  moveSessions: SessionMoves,
  skipSessions: SessionSkip,
  adjustSessions: SessionAdjustment,
  overrideWeeks: WeekOverride,
  logActivities: ActivityEntry,
  replaceMealItems: MealChange,
  logMealItems: EatenFoods,
  fitMeals: MealFits,
};

export function ProposalCard({ message, isLatest }) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.background,
    borderColor: createTint(colors.assistant, 0.35),
  };

  return (
    <Card style={[styles.card, surface]}>
      {Object.entries(CONTENTS_BY_KIND)
        .filter(([kind]) => kind in message.proposal)
        .map(([kind, Content]) => (
          <Content key={kind} entries={message.proposal[kind]} />
        ))}
      <ProposalActions message={message} isLatest={isLatest} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
