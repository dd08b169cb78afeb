import { FirstSessionList } from './FirstSessionList.jsx';

export function FirstRunList({ firstWeek }) {
  const sessions = firstWeek.sessions.filter(({ kind }) => kind === 'run');
  return <FirstSessionList firstWeek={{ sessions }} />;
}
