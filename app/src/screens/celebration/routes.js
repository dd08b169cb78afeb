import { CelebrationScreen } from './CelebrationScreen.jsx';
import { ShareCardScreen } from './ShareCardScreen.jsx';

// Both take `{ achievement }`.
export const CELEBRATION_ROUTES = [
  { name: 'Celebration', component: CelebrationScreen, options: { animation: 'fade' } },
  { name: 'ShareCard', component: ShareCardScreen },
];
