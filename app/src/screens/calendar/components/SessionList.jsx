import { ListCard, SectionLabel } from '../../../components/index.js';
import { SessionLink } from './SessionLink.jsx';

export function SessionList({ title, sessions }) {
  if (sessions.length === 0) return null;

  return (
    <>
      {title && <SectionLabel>{title}</SectionLabel>}
      <ListCard>
        {sessions.map((session) => (
          <SessionLink key={session.id} session={session} />
        ))}
      </ListCard>
    </>
  );
}
