import { Skeleton } from '../../../components/index.js';
import { WeekHero } from '../../plan/components/WeekHero.jsx';
import { useFirstWeekHighlights } from '../../plan/useFirstWeekHighlights.js';
import { FeatureList } from './FeatureList.jsx';

/** The athlete's own first week, and the features with examples from it. */
export function PaywallPreview() {
  const { firstWeek, lift, runs, dish } = useFirstWeekHighlights();

  return (
    <>
      {firstWeek ? <WeekHero firstWeek={firstWeek} /> : <Skeleton rowCount={2} />}
      <FeatureList
        examplesById={{ lifts: lift?.title, runs, menu: dish && `Tonight: ${dish.title}` }}
      />
    </>
  );
}
