import { addSourceSport, describeHealthLog, formatRelativeDay } from '@kilomile/domain';
import { useState } from 'react';
import { ListCard, ListRow, SectionLabel } from '../../../components/index.js';
import { useProfile, useRecords } from '../../../hooks/useRecords.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { useToday } from '../../../hooks/useToday.js';
import { getActivityAppearance } from '../../activities/activityAppearance.js';
import { MatchSheet } from '../../run/components/MatchSheet.jsx';

const APPEARANCES_BY_TYPE = {
  runLog: { icon: 'footsteps', color: 'run' },
  weighIn: { icon: 'scale', color: 'success' },
};

/** A run opens its match. */
export function HealthLogList({ logs }) {
  const today = useToday();
  const profile = useProfile();
  const linksById = useRecords((records) => records.healthLink);
  const [selectedRun, setSelectedRun] = useState(null);
  const shownRun = useRetainedValue(selectedRun);

  return (
    <>
      <SectionLabel>Recent arrivals</SectionLabel>
      <ListCard>
        {logs.map((log) => {
          const shownLog = addSourceSport(log, linksById);
          const { type, title, summary } = describeHealthLog(shownLog, profile);
          return (
            <ListRow
              key={log.id}
              {...(APPEARANCES_BY_TYPE[type] ?? getActivityAppearance(shownLog))}
              title={title}
              subtitle={`${formatRelativeDay(log.date, today)} · ${summary}`}
              onPress={type === 'runLog' ? () => setSelectedRun(log) : undefined}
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
