import { useProfile } from '../../../hooks/useRecords.js';
import { RouteRow } from '../../profile/components/RouteRow.jsx';
import { getAnswerStep } from '../answerSteps.js';

/** Summarizes the saved answers of the step `stepId`, and opens them for editing. */
export function StepRow({ stepId }) {
  const profile = useProfile();
  const { icon, color, title, summarizeAnswers } = getAnswerStep(stepId);

  return (
    <RouteRow
      routeName="EditAnswers"
      params={{ stepId }}
      icon={icon}
      color={color}
      title={title}
      subtitle={summarizeAnswers(profile)}
    />
  );
}
