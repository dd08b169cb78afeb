import { ListCard, ListRow, Row } from '../../../components/index.js';

import { useChatSuggestions } from '../hooks/useChatSuggestions.js';
import { ChangeTile } from './ChangeTile.jsx';

// By the type of a suggestion's intent.
const CHANGE_ICONS = {
  limitMinutes: 'timer',
  moveSession: 'calendar',
  swapExercises: 'swap-horizontal',
  limitEquipment: 'barbell',
  fitRestOfDay: 'options',
  chooseAnotherDish: 'shuffle',
};
const QUESTION_APPEARANCES = {
  explainWeekChanges: { icon: 'trending-up', color: 'success' },
  compareWithPlan: { icon: 'stats-chart', color: 'success' },
  explainExercise: { icon: 'body', color: 'lift' },
  explainStalledLift: { icon: 'barbell', color: 'lift' },
  explainRace: { icon: 'flag', color: 'run' },
  explainLighterWeek: { icon: 'leaf', color: 'freeze' },
  explainRampLimit: { icon: 'footsteps', color: 'run' },
  showRemaining: { icon: 'pie-chart', color: 'success' },
  explainDayTargets: { icon: 'flame', color: 'run' },
};

/** The common questions of an empty chat: tiles for those that propose a change, rows for the rest. */
export function ChatStarters({ assistant, outbox: { sessionId, sendMessage } }) {
  const suggestions = useChatSuggestions(assistant, sessionId);
  const changes = suggestions.filter(({ intent }) => intent.type in CHANGE_ICONS);
  const questions = suggestions.filter((suggestion) => !changes.includes(suggestion));

  return (
    <>
      <Row isWrapping align="stretch">
        {changes.map((suggestion) => (
          <ChangeTile
            key={suggestion.text}
            icon={CHANGE_ICONS[suggestion.intent.type]}
            label={suggestion.text}
            slot={suggestion.intent.slot}
            onPress={() => sendMessage(suggestion)}
          />
        ))}
      </Row>
      <ListCard>
        {questions.map((suggestion) => (
          <ListRow
            key={suggestion.text}
            {...QUESTION_APPEARANCES[suggestion.intent.type]}
            title={suggestion.text}
            onPress={() => sendMessage(suggestion)}
          />
        ))}
      </ListCard>
    </>
  );
}
