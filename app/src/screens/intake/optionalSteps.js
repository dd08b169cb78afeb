import { summarizeKnownLifts, summarizeSessionAnswers } from '@kilomile/domain';
import { KnownLiftsStep } from './steps/KnownLiftsStep.jsx';
import { SessionsStep } from './steps/SessionsStep.jsx';

// These have the fields of INTAKE_STEPS. They edit a saved profile, from Fine-tune and Profile.
export const OPTIONAL_STEPS = [
  {
    id: 'knownLifts',
    explanation: 'Enter a recent best set of any lift you know. We work out the others.',
    fields: ['knownLifts'],
    Fields: KnownLiftsStep,
    title: 'Current lifts',
    icon: 'trophy',
    color: 'lift',
    summarizeAnswers: summarizeKnownLifts,
  },
  {
    id: 'sessions',
    explanation: 'Choose your own mix, or leave it to us.',
    fields: ['liftsPerWeek', 'runsPerWeek', 'doubleSessionDays'],
    Fields: SessionsStep,
    title: 'Lifts and runs a week',
    icon: 'options',
    color: 'freeze',
    summarizeAnswers: summarizeSessionAnswers,
  },
];
