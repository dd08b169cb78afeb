import { listImportStats } from '@kilomile/domain';
import { useImportUnits } from '../useImportUnits.js';
import { HeroCard, StatRow } from '../../../components/index.js';

// A count such as "15,000" needs a third of a small phone's width.
const MAX_ROW_STAT_COUNT = 3;

export function ImportHero({ counts, tone, ...cardProps }) {
  const { distanceUnit } = useImportUnits();
  const stats = listImportStats(counts, distanceUnit);
  const rows = stats.length > MAX_ROW_STAT_COUNT ? [stats.slice(0, 2), stats.slice(2)] : [stats];

  return (
    <HeroCard tone={tone} {...cardProps}>
      {rows.map((rowStats) => (
        <StatRow
          key={rowStats[0].label}
          stats={rowStats}
          align="left"
          valueColor={tone.text}
          labelColor={tone.text}
        />
      ))}
    </HeroCard>
  );
}
