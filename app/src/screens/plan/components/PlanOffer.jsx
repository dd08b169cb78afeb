import { previewFirstWeek } from '@kilomile/domain';
import {
  AppText,
  Button,
  Card,
  NoPlanCard,
  Pill,
  Row,
  Skeleton,
} from '../../../components/index.js';
import { useGeneratePlan } from '../../../hooks/useGeneratePlan.js';
import { useHasPlan } from '../../../hooks/usePlan.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useProjection } from '../../../hooks/useProjection.js';
import { FirstRunList } from './FirstRunList.jsx';
import { FirstSessionList } from './FirstSessionList.jsx';
import { FirstWeekButton } from './FirstWeekButton.jsx';
import { FirstWorkoutList } from './FirstWorkoutList.jsx';
import { PendingWeekCard } from './PendingWeekCard.jsx';

// Each `Preview` takes `firstWeek`. A part with a `kind` needs a session of that kind.
const PARTS = {
  week: { title: 'Your first week', Preview: FirstWeekButton },
  sessions: { title: 'Your first week', Preview: FirstSessionList },
  workout: { title: 'Your first workout', Preview: FirstWorkoutList, kind: 'lift' },
  runs: { title: 'Your first week', Preview: FirstRunList, kind: 'run' },
};

/** Shows a tab's own `part` of the first week in place of a plan. `children` are further buttons. */
export function PlanOffer({ part, variant, children }) {
  const { title, Preview, kind } = PARTS[part];
  const hasPlan = useHasPlan();
  const isPremium = useIsPremium();
  const firstWeek = useProjection(previewFirstWeek, hasPlan ? null : {});
  const [generatePlan, isGenerating] = useGeneratePlan();

  if (hasPlan && isPremium) return <PendingWeekCard variant={variant}>{children}</PendingWeekCard>;
  const isPartEmpty = kind && firstWeek?.sessions.every((session) => session.kind !== kind);
  if (hasPlan || isPartEmpty)
    return (
      <NoPlanCard illustration={kind} variant={variant}>
        {children}
      </NoPlanCard>
    );

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {isPremium ? (
          <Pill label="Ready when you are" color="success" />
        ) : (
          <Pill label="Premium" icon="lock-closed" color="run" />
        )}
      </Row>
      {firstWeek ? <Preview firstWeek={firstWeek} /> : <Skeleton rowCount={2} />}
      <Button
        label="Generate plan"
        icon="sparkles"
        variant={variant}
        isLoading={isGenerating}
        onPress={generatePlan}
      />
      {children}
    </Card>
  );
}
