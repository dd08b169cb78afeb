import { useProfile } from '../../../hooks/useRecords.js';
import { RouteRow } from '../../profile/components/RouteRow.jsx';

/** Summarizes the saved answers of `step`, and opens them for editing. */
export function StepRow({ step: { id, icon, color, title, summarizeAnswers } }) {
  const profile = useProfile();

  return (
    <RouteRow
      routeName="EditAnswers"
      params={{ stepId: id }}
      icon={icon}
      color={color}
      title={title}
      subtitle={summarizeAnswers(profile)}
    />
  );
}
