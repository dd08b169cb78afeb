import { HealthScreen } from '../health/HealthScreen.jsx';
import { DeleteAccountScreen } from './DeleteAccountScreen.jsx';
import { YourDataScreen } from './YourDataScreen.jsx';

export const YOUR_DATA_ROUTES = [
  { name: 'YourData', component: YourDataScreen },
  { name: 'Health', component: HealthScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
