import {
  ACTIVITY_LABELS,
  summarizeBody,
  summarizeDiet,
  summarizeGoal,
  summarizeInjuries,
  summarizeLifting,
  summarizeRunning,
  summarizeSchedule,
} from '@kilomile/domain';
import { IntakeImportCard } from '../import/IntakeImportCard.jsx';
import { ActivityStep } from './steps/ActivityStep.jsx';
import { BodyStep } from './steps/BodyStep.jsx';
import { DietStep } from './steps/DietStep.jsx';
import { GoalStep } from './steps/GoalStep.jsx';
import { InjuriesStep } from './steps/InjuriesStep.jsx';
import { LiftingStep } from './steps/LiftingStep.jsx';
import { RunningStep } from './steps/RunningStep.jsx';
import { ScheduleStep } from './steps/ScheduleStep.jsx';

// `Fields` renders the profile's `fields` from the props `{ form, answers }`. The intake shows it
// under `question`. Profile lists the step by `title`, `icon`, `color` and `summarizeAnswers`.
// The optional `IntakeExtra` follows the fields in the intake only.
export const INTAKE_STEPS = [
  {
    id: 'body',
    question: 'First, about you',
    explanation: 'These set your calories and starting loads.',
    fields: ['displayName', 'sex', 'birthYear', 'heightCm', 'heightUnit', 'weightKg', 'weightUnit'],
    Fields: BodyStep,
    title: 'About you',
    icon: 'person',
    color: 'lift',
    summarizeAnswers: summarizeBody,
  },
  {
    id: 'goal',
    question: 'What’s your goal?',
    explanation: 'Your meals and your week will lean this way.',
    fields: ['goal', 'trainingPriority'],
    Fields: GoalStep,
    title: 'Goal and priority',
    icon: 'locate',
    color: 'success',
    summarizeAnswers: summarizeGoal,
  },
  {
    id: 'activity',
    question: 'How active are you?',
    explanation: 'Think of a normal week, training included.',
    fields: ['activity'],
    Fields: ActivityStep,
    IntakeExtra: IntakeImportCard,
    title: 'Activity',
    icon: 'pulse',
    color: 'assistant',
    summarizeAnswers: (profile) => ACTIVITY_LABELS[profile.activity],
  },
  {
    id: 'lifting',
    question: 'How do you lift?',
    explanation: 'Exercises will match your level and your equipment.',
    fields: ['liftLevel', 'equipment', 'maxDumbbellKg'],
    Fields: LiftingStep,
    title: 'Lifting and equipment',
    icon: 'barbell',
    color: 'lift',
    summarizeAnswers: summarizeLifting,
  },
  {
    id: 'running',
    question: 'How’s your running?',
    explanation: 'Your runs build from where you are today.',
    fields: ['runLevel', 'weeklyRunKm', 'longestRunKm', 'fiveKSeconds', 'distanceUnit'],
    Fields: RunningStep,
    title: 'Running',
    icon: 'footsteps',
    color: 'run',
    summarizeAnswers: summarizeRunning,
  },
  {
    id: 'schedule',
    question: 'When can you train?',
    explanation: 'Each session will fit the time you have.',
    fields: ['availableDays', 'minutesPerDay', 'minutesByDay'],
    Fields: ScheduleStep,
    title: 'Training days',
    icon: 'calendar',
    color: 'freeze',
    summarizeAnswers: summarizeSchedule,
  },
  {
    id: 'injuries',
    question: 'Anything hurting?',
    explanation: 'We leave out exercises that load these areas.',
    fields: ['injuries'],
    Fields: InjuriesStep,
    title: 'Injuries',
    icon: 'bandage',
    color: 'danger',
    summarizeAnswers: summarizeInjuries,
  },
  {
    id: 'diet',
    question: 'How do you eat?',
    explanation: 'Your menus skip whatever you leave out.',
    fields: ['dietPreset', 'ownExclusions'],
    Fields: DietStep,
    title: 'Diet',
    icon: 'restaurant',
    color: 'success',
    summarizeAnswers: summarizeDiet,
  },
];
