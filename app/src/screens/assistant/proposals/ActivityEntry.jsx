import { ACTIVITY_TYPE_LABELS, formatDate, summarizeActivity } from '@kilomile/domain';
import { ListRow } from '../../../components/index.js';
import { getActivityAppearance } from '../../activities/activityAppearance.js';
import { ProposalHeading } from './ProposalHeading.jsx';

export function ActivityEntry({ entries: [{ after: activity }] }) {
  return (
    <>
      <ProposalHeading parts={['Log', formatDate(activity.date, 'dddd D MMM')]} />
      <ListRow
        {...getActivityAppearance(activity)}
        title={ACTIVITY_TYPE_LABELS[activity.type]}
        subtitle={summarizeActivity(activity)}
      />
    </>
  );
}
