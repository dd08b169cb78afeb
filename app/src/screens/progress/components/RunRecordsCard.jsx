import { listRunBests } from '@kilomile/domain';
import { DividedList } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useOpenLoggedSession } from '../../history/useOpenLoggedSession.js';
import { ChartCard } from './ChartCard.jsx';
import { RecordRow } from './RecordRow.jsx';

export function RunRecordsCard({ recordRuns }) {
  const { distanceUnit } = useProfile();
  const openLoggedSession = useOpenLoggedSession();

  return (
    <ChartCard icon="medal" color="run" title="Running records">
      <DividedList>
        {listRunBests(recordRuns, distanceUnit).map(({ runLog, ...texts }) => (
          <RecordRow
            key={texts.title}
            {...texts}
            date={runLog.date}
            color="run"
            onPress={() => openLoggedSession({ sessionId: runLog.id, date: runLog.date })}
          />
        ))}
      </DividedList>
    </ChartCard>
  );
}
