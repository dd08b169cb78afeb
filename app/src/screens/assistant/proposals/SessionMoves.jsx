import { formatDate, getSessionTitle } from '@kilomile/domain';
import { DividedList, ListRow, Note, getSessionAppearance } from '../../../components/index.js';
import { ProposalHeading } from './ProposalHeading.jsx';

export function SessionMoves({ entries }) {
  const [{ warning }] = entries;

  return (
    <>
      <ProposalHeading parts={[entries.length > 1 ? 'Swap days' : 'Move']} />
      <DividedList>
        {entries.map(({ sessionId, before, after }) => (
          <ListRow
            key={sessionId}
            {...getSessionAppearance(before)}
            title={getSessionTitle(before)}
            subtitle={`From ${formatDate(before.date, 'ddd D MMM')} to ${formatDate(after.date, 'ddd D MMM')}`}
          />
        ))}
      </DividedList>
      {warning && (
        <Note icon="warning" color="danger">
          {warning}
        </Note>
      )}
    </>
  );
}
