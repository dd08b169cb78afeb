import { DeleteAccountScreen } from './DeleteAccountScreen.jsx';
import { YourDataScreen } from './YourDataScreen.jsx';

export const YOUR_DATA_ROUTES = [
  { name: 'YourData', component: YourDataScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
