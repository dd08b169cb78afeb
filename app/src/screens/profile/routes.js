import { FineTuneScreen } from '../intake/FineTuneScreen.jsx';
import { IntakeScreen } from '../intake/IntakeScreen.jsx';
import { SourcesScreen } from '../sources/SourcesScreen.jsx';
import { EditAnswersScreen } from './EditAnswersScreen.jsx';
import { PaceCalculatorScreen } from './PaceCalculatorScreen.jsx';
import { TargetsScreen } from './TargetsScreen.jsx';
import { UnitsScreen } from './UnitsScreen.jsx';

export const PROFILE_ROUTES = [
  {
    name: 'Intake',
    component: IntakeScreen,
    initialParams: { stepIndex: 0 },
    getId: ({ params }) => String(params.stepIndex),
  },
  { name: 'FineTune', component: FineTuneScreen },
  { name: 'Targets', component: TargetsScreen },
  { name: 'PaceCalculator', component: PaceCalculatorScreen },
  { name: 'EditAnswers', component: EditAnswersScreen },
  { name: 'Units', component: UnitsScreen },
  { name: 'Sources', component: SourcesScreen },
];
