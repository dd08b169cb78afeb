import { formatCount } from '@kilomile/domain';
import {
  Button,
  HistoryErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/index.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useEnergy } from '../../stores/useEnergy.js';
import { EvidenceCard } from './components/EvidenceCard.jsx';
import { ExpenditureCard } from './components/ExpenditureCard.jsx';
import { GoalReachedBanner } from './components/GoalReachedBanner.jsx';
import { InsightList } from './components/InsightList.jsx';
import { TargetsLink } from './components/TargetsLink.jsx';
import { WeightCard } from './components/WeightCard.jsx';

function getOverline(energy) {
  if (!energy) return 'From your logs';
  if (!energy.estimate) return 'Still learning';
  return `Learned from ${formatCount(energy.estimate.weekCount, 'week')}`;
}

export function EnergyScreen({ navigation }) {
  const { customTargets } = useProfile();
  const { result: energy, error, retryQuery } = useEnergy();

  const header = <ScreenHeader overline={getOverline(energy)} title="Your energy" hasBackButton />;
  const footer = (
    <Button
      label={customTargets ? 'Edit my own targets' : 'Set my own targets'}
      variant="secondary"
      onPress={() => navigation.navigate('CustomTargets')}
    />
  );

  if (error) {
    return (
      <Screen header={header}>
        <HistoryErrorState error={error} onRetry={retryQuery} />
      </Screen>
    );
  }
  if (!energy) {
    return (
      <Screen header={header} footer={footer}>
        <Skeleton hasChart />
        <Skeleton rowCount={3} />
      </Screen>
    );
  }

  const { targets, estimate, evidence, insights } = energy;
  return (
    <Screen header={header} footer={footer}>
      <GoalReachedBanner goal={energy.goal} />
      {estimate ? (
        <ExpenditureCard estimate={estimate} formulaKcal={targets.derivation.formulaKcal} />
      ) : (
        <EvidenceCard evidence={evidence} derivation={targets.derivation} />
      )}
      <WeightCard energy={energy} />
      <TargetsLink energy={energy} />
      <InsightList insights={insights} />
    </Screen>
  );
}
