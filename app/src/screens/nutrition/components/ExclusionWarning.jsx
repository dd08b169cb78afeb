import { Note } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { formatExclusionWarning } from '../mealText.js';

export function ExclusionWarning({ items }) {
  const warning = formatExclusionWarning(items, useProfile().dietExclusions);
  return (
    warning && (
      <Note icon="warning" color="danger">
        {warning}
      </Note>
    )
  );
}
