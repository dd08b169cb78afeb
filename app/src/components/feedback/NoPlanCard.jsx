import { useGeneratePlan } from '../../hooks/useGeneratePlan.js';
import { usePremiumState } from '../../hooks/usePremium.js';
import { Button } from '../controls/Button.jsx';
import { Card } from '../layout/Card.jsx';
import { EmptyState } from './EmptyState.jsx';

const TEXTS_BY_PREMIUM_STATE = {
  free: {
    title: 'Your week, planned for you',
    message:
      'Premium fits lifting, running and meals around your days, and adapts after each check-in.',
    action: 'Generate plan',
  },
  premium: {
    title: 'Ready when you are',
    message: 'We’ll build your lifts, runs and meals from your answers.',
    action: 'Generate plan',
  },
  lapsed: {
    title: 'Your plan is paused',
    message: 'Everything you logged is still here. Renew Premium to get new weeks.',
    action: 'Renew Premium',
  },
};

/** Shown in place of a week that has no plan. `children` are further buttons. */
export function NoPlanCard({ illustration = 'plan', variant, children }) {
  const { title, message, action } = TEXTS_BY_PREMIUM_STATE[usePremiumState()];
  const [generatePlan, isGenerating] = useGeneratePlan();

  return (
    <Card>
      <EmptyState illustration={illustration} title={title} message={message}>
        <Button
          label={action}
          icon="sparkles"
          variant={variant}
          isLoading={isGenerating}
          onPress={generatePlan}
        />
        {children}
      </EmptyState>
    </Card>
  );
}
