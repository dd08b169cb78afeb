import { INTAKE_STEPS } from './intakeSteps.js';
import { OPTIONAL_STEPS } from './optionalSteps.js';

export function getAnswerStep(stepId) {
  return [...INTAKE_STEPS, ...OPTIONAL_STEPS].find(({ id }) => id === stepId);
}
