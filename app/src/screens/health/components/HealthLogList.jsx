import { describeHealthLog, findRunLink, formatRelativeDay } from '@kilomile/domain';
import { useState } from 'react';
import { ListCard, ListRow, SectionLabel } from '../../../components/index.js';
import { useProfile, useRecords } from '../../../hooks/useRecords.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { useToday } from '../../../hooks/useToday.js';
import { getActivityAppearance } from '../../activities/activityAppearance.js';
import { MatchSheet } from './MatchSheet.jsx';

const APPEARANCES_BY_TYPE = {
  runLog: { icon: 'footsteps', color: 'run' },
  weighIn: { icon: 'scale', color: 'success' },
};

/** A run opens its match, unless the athlete has corrected its figures. */
export function HealthLogList({ logs }) {
  const today = useToday();
  const profile = useProfile();
  const movableRuns = useRecords((records) =>
    logs.filter((log) => log === records.runLog[log.id] && findRunLink(records, log)),
  );
  const [selectedRun, setSelectedRun] = useState(null);
  const shownRun = useRetainedValue(selectedRun);

  return (
    <>
      <SectionLabel>Recent arrivals</SectionLabel>
      <ListCard>
        {logs.map((log) => {
          const { type, title, summary } = describeHealthLog(log, profile);
          return (
            <ListRow
              key={log.id}
              {...(APPEARANCES_BY_TYPE[type] ?? getActivityAppearance(log))}
              title={title}
              subtitle={`${formatRelativeDay(log.date, today)} · ${summary}`}
              onPress={movableRuns.includes(log) ? () => setSelectedRun(log) : undefined}
            />
          );
        })}
      </ListCard>
      {shownRun && (
        <MatchSheet
          isOpen={selectedRun !== null}
          runLog={shownRun}
          onClose={() => setSelectedRun(null)}
        />
      )}
    </>
  );
}
