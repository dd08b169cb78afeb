import { listMacroBreakdown } from '@kilomile/domain';
import { Button, Note, Screen, ScreenHeader, SectionLabel } from '../../components/index.js';
import { useGeneratePlan } from '../../hooks/useGeneratePlan.js';
import { useHasPlan } from '../../hooks/usePlan.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useTargets } from '../../hooks/useTargets.js';
import { TargetsActions } from '../energy/components/TargetsActions.jsx';
import { PlanPreviewLinks } from '../plan/components/PlanPreviewLinks.jsx';
import { DayTargetNote } from './components/DayTargetNote.jsx';
import { DerivationCard } from './components/DerivationCard.jsx';
import { LimitBanner } from './components/LimitBanner.jsx';
import { TargetsCard } from './components/TargetsCard.jsx';
import { UpgradePrompt } from './components/UpgradePrompt.jsx';

export function TargetsScreen({ navigation, route }) {
  const profile = useProfile();
  const targets = useTargets();
  const hasPlan = useHasPlan();
  const [generatePlan, isGenerating] = useGeneratePlan();

  const footer = !hasPlan && (
    <>
      <Button
        label="Generate plan"
        icon="sparkles"
        isLoading={isGenerating}
        onPress={generatePlan}
      />
      {route.params?.isFirstVisit && (
        <Button label="Look around first" variant="text" isCompact onPress={navigation.goBack} />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Your daily targets" hasBackButton />} footer={footer}>
      <TargetsCard
        kcal={targets.kcal}
        macros={listMacroBreakdown(targets, profile)}
        weightUnit={profile.weightUnit}
      />
      <DayTargetNote averageKcal={targets.kcal} />
      {targets.derivation.limit && <LimitBanner limit={targets.derivation.limit} />}
      <PlanPreviewLinks />
      <UpgradePrompt />
      <SectionLabel>How we got there</SectionLabel>
      <DerivationCard profile={profile} targets={targets} />
      <Note>
        {targets.source !== 'custom' &&
          'Protein and fat follow your weight, and carbs fill the rest. '}
        These are estimates for healthy people, not medical advice.
      </Note>
      <TargetsActions targets={targets} />
      <Button
        label="See the sources"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Sources')}
      />
    </Screen>
  );
}
