import { formatCount, previewFirstWeek } from '@kilomile/domain';
import { Button, Note, Screen, ScreenHeader, Skeleton } from '../../components/index.js';
import { useGeneratePlan } from '../../hooks/useGeneratePlan.js';
import { useProjection } from '../../hooks/useProjection.js';
import { FirstWeekHighlights } from './components/FirstWeekHighlights.jsx';
import { WeekHero } from './components/WeekHero.jsx';
import { WeeksAheadCard } from './components/WeeksAheadCard.jsx';

export function FirstWeekScreen({ navigation }) {
  const firstWeek = useProjection(previewFirstWeek);
  const [generatePlan, isGenerating] = useGeneratePlan();

  const header = (
    <ScreenHeader hasBackButton overline="Built from your answers" title="Your first week" />
  );
  const footer = (
    <>
      <Button
        label="Generate plan"
        icon="sparkles"
        isLoading={isGenerating}
        onPress={generatePlan}
      />
      <Button
        label="Change my answers"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('FineTune')}
      />
    </>
  );

  if (!firstWeek) {
    return (
      <Screen header={header} footer={footer}>
        <Skeleton rowCount={2} />
        <Skeleton rowCount={2} />
        <Skeleton hasChart />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <WeekHero firstWeek={firstWeek} />
      <FirstWeekHighlights />
      <WeeksAheadCard />
      {firstWeek.earlySessionCount > 0 && (
        <Note>{`This is your first full week. You start sooner, with ${formatCount(firstWeek.earlySessionCount, 'session')} before Monday.`}</Note>
      )}
    </Screen>
  );
}
