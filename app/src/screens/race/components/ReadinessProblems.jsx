import { Banner } from '../../../components/index.js';

const ICONS_BY_KIND = { runCount: 'footsteps', minutes: 'time', date: 'calendar' };

export function ReadinessProblems({ problems }) {
  return problems.map(({ kind, title, message }) => (
    <Banner key={kind} icon={ICONS_BY_KIND[kind]} color="run" title={title} message={message} />
  ));
}
