import { AppText } from '../../../components/index.js';

export function ProposalHeading({ parts }) {
  return (
    <AppText variant="overline" color="assistant">
      {parts.join(' · ')}
    </AppText>
  );
}
