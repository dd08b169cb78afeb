import { formatWeekRange } from '@kilomile/domain';
import { DividedList, Note } from '../../../components/index.js';
import { PreviewRow } from '../../calendar/components/PreviewRow.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

export function WeekOverride({ entries: [{ weekId, summary, preview }] }) {
  return (
    <>
      <ProposalHeading parts={[formatWeekRange(weekId), summary]} />
      <DividedList>
        {preview.entries
          .filter(({ changeLabel }) => changeLabel)
          .map((entry) => (
            <PreviewRow key={entry.session.id} entry={entry} showsExercises />
          ))}
      </DividedList>
      {preview.droppedTitles.length > 0 && (
        <Note icon="play-skip-forward-circle" color="text">
          {`Left out: ${preview.droppedTitles.join(', ')}`}
        </Note>
      )}
      {preview.entries.some(({ changeLabel }) => !changeLabel) && (
        <Note>Sessions that aren’t listed stay as they are.</Note>
      )}
    </>
  );
}
