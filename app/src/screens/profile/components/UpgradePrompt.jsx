import { Button, ListCard, ListRow } from '../../../components/index.js';
import { useOpenPaywall, usePremiumState } from '../../../hooks/usePremium.js';

const PROMPTS = {
  free: {
    title: 'Get the whole plan',
    message: 'Lifts, runs and daily menus that adapt every week',
    action: 'Upgrade',
  },
  lapsed: {
    title: 'Premium has ended',
    message: 'Your history is safe. Renew for new weeks and menus.',
    action: 'Renew',
  },
};

/** Renders nothing for an athlete with premium. */
export function UpgradePrompt() {
  const prompt = PROMPTS[usePremiumState()];
  const openPaywall = useOpenPaywall();
  if (!prompt) return null;

  const button = (
    <Button label={prompt.action} icon="star" variant="secondary" isCompact onPress={openPaywall} />
  );

  return (
    <ListCard>
      <ListRow title={prompt.title} subtitle={prompt.message} trailing={button} />
    </ListCard>
  );
}
