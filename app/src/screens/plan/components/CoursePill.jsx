import { Pill } from '../../../components/index.js';

export function CoursePill({ problems }) {
  return problems.length === 0 ? (
    <Pill icon="checkmark-circle" color="success" label="On track" />
  ) : (
    <Pill icon="alert-circle" color="run" label="Off track" />
  );
}
