import { RunLogScreen } from './RunLogScreen.jsx';

export const RUN_ROUTES = [{ name: 'RunLog', component: RunLogScreen }];
