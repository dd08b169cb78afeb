import { AppText, Card, Divider, Note } from '../../../components/index.js';
import { EvidenceRow } from './EvidenceRow.jsx';
import { ExpenditureHeadline } from './ExpenditureHeadline.jsx';

/** Stands in for the estimate until the logs hold enough `evidence`. */
export function EvidenceCard({ evidence, derivation }) {
  return (
    <Card>
      <ExpenditureHeadline
        kcal={derivation.expenditureKcal}
        pillLabel={derivation.measured ? 'From earlier logs' : 'From the formula'}
        pillColor="lift"
      />
      <Divider />
      <AppText variant="bodyStrong">To learn what you really burn</AppText>
      {evidence.map((entry) => (
        <EvidenceRow key={entry.kind} {...entry} />
      ))}
      <Note>
        The last six weeks count. A day is fully logged when each meal is checked or skipped.
      </Note>
    </Card>
  );
}
