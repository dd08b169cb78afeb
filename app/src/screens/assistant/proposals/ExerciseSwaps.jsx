import { formatDate, getSessionTitle, groupBy } from '@kilomile/domain';
import { View } from 'react-native';
import { DividedList } from '../../../components/index.js';
import { ExerciseSwapRow } from './ExerciseSwapRow.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

export function ExerciseSwaps({ entries: swaps }) {
  const swapsBySession = groupBy(swaps, (swap) => swap.sessionId);

  return [...swapsBySession].map(([sessionId, sessionSwaps]) => {
    const [workout] = sessionSwaps;
    return (
      <View key={sessionId}>
        <ProposalHeading
          parts={[formatDate(workout.date, 'dddd D MMM'), getSessionTitle(workout)]}
        />
        <DividedList>
          {sessionSwaps.map((swap) => (
            <ExerciseSwapRow key={swap.before.id} swap={swap} />
          ))}
        </DividedList>
      </View>
    );
  });
}
