import { listImportStats } from '@kilomile/domain';
import { useImportUnits } from '../useImportUnits.js';
import { HeroCard, StatRow } from '../../../components/index.js';

// A count such as "15,000" needs a third of a small phone's width.
const MAX_LARGE_STAT_COUNT = 3;

export function ImportHero({ counts, tone, ...cardProps }) {
  const { distanceUnit } = useImportUnits();
  const stats = listImportStats(counts, distanceUnit);

  return (
    <HeroCard tone={tone} {...cardProps}>
      <StatRow
        stats={stats}
        align="left"
        variant={stats.length > MAX_LARGE_STAT_COUNT ? 'figureSmall' : 'figure'}
        valueColor={tone.text}
        labelColor={tone.text}
      />
    </HeroCard>
  );
}
