import { IntakeScreen } from '../intake/IntakeScreen.jsx';

export const PROFILE_ROUTES = [{ name: 'Intake', component: IntakeScreen }];
