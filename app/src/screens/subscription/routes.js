import { PaywallScreen } from './PaywallScreen.jsx';
import { SubscriptionScreen } from './SubscriptionScreen.jsx';

export const SUBSCRIPTION_ROUTES = [
  // Not a native modal: on iOS the root's Error sheet and toasts cannot appear above one.
  { name: 'Paywall', component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'Subscription', component: SubscriptionScreen },
];
