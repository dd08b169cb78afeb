import { formatDate, getSessionTitle, summarizeSession } from '@kilomile/domain';
import { ListRow, getSessionAppearance } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { ProposalHeading } from './ProposalHeading.jsx';

export function SessionSkip({ entries: [{ before: session }] }) {
  const profile = useProfile();

  return (
    <>
      <ProposalHeading parts={['Skip', formatDate(session.date, 'dddd D MMM')]} />
      <ListRow
        {...getSessionAppearance(session)}
        title={getSessionTitle(session)}
        subtitle={summarizeSession(session, profile)}
      />
    </>
  );
}
