import { ListCard, ListRow, Note, SectionLabel } from '../../../components/index.js';

const APPEARANCES = {
  strongerWhileLighter: { icon: 'trending-up', color: 'lift' },
  stalledInDeficit: { icon: 'barbell', color: 'lift' },
  stalledOnLowProtein: { icon: 'egg', color: 'success' },
  stalledWithMoreRunning: { icon: 'barbell', color: 'run' },
  harderOnLowCarbs: { icon: 'footsteps', color: 'run' },
  nextWeek: { icon: 'restaurant', color: 'success' },
};

export function InsightList({ insights }) {
  const hasPattern = insights.some(({ kind }) => kind !== 'nextWeek');

  return (
    <>
      <SectionLabel>What your logs show</SectionLabel>
      <ListCard>
        {!hasPattern && (
          <ListRow
            icon="analytics"
            color="assistant"
            title="No pattern so far"
            subtitle="When your lifts, runs and food move together, you’ll see it here"
          />
        )}
        {insights.map(({ kind, title, detail }) => (
          <ListRow key={kind} {...APPEARANCES[kind]} title={title} subtitle={detail} />
        ))}
      </ListCard>
      {hasPattern && <Note>These happened together. That doesn’t mean one caused the other.</Note>}
    </>
  );
}
