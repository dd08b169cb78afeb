import { RecordingScreen } from '../recording/RecordingScreen.jsx';
import { RunLogScreen } from './RunLogScreen.jsx';

export const RUN_ROUTES = [
  { name: 'Recording', component: RecordingScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'RunLog', component: RunLogScreen },
];
