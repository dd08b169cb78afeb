import { getSessionTitle } from '@kilomile/domain';
import { useState } from 'react';
import { ListRow, Pill } from '../../../components/index.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useServices } from '../../../stores/AppContext.js';
import { MatchSheet } from './MatchSheet.jsx';

const SOURCE_TEXTS = { manual: 'Typed by you', recording: 'Recorded here', import: 'From a file' };

/** Names the planned run that `runLog` counts as, and lets the athlete change it. */
export function MatchRow({ runLog, ...rowProps }) {
  const { health } = useServices();
  const session = useRecord('session', runLog.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = session ? `Logged as ${getSessionTitle(session)}` : 'Logged as an extra run';

  return (
    <>
      <ListRow
        aria-label={`Change match. ${title}`}
        title={title}
        subtitle={SOURCE_TEXTS[runLog.source] ?? `From ${health.name}`}
        trailing={<Pill icon="swap-horizontal" label="Change" />}
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      <MatchSheet isOpen={isSheetOpen} runLog={runLog} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
