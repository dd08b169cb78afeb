import { formatDate, getSessionTitle, summarizeSession } from '@kilomile/domain';
import { DividedList, Icon, ListRow, getSessionAppearance } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { TextTile } from './TextTile.jsx';

export function FirstSessionList({ firstWeek: { sessions } }) {
  const profile = useProfile();

  return (
    <DividedList>
      {sessions.map((session) => {
        const { icon, color } = getSessionAppearance(session);
        return (
          <ListRow
            key={session.id}
            accessible
            leading={<TextTile color={color}>{formatDate(session.date, 'ddd')}</TextTile>}
            title={getSessionTitle(session)}
            subtitle={summarizeSession(session, profile)}
            trailing={<Icon name={icon} color={color} />}
          />
        );
      })}
    </DividedList>
  );
}
