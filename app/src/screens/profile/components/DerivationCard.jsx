import { formatNumber, listDerivationSteps } from '@kilomile/domain';
import { AppText, ListCard, ListRow } from '../../../components/index.js';

const APPEARANCES = {
  resting: { icon: 'moon', color: 'lift' },
  activity: { icon: 'pulse', color: 'assistant' },
  measured: { icon: 'analytics', color: 'assistant' },
  training: { icon: 'footsteps', color: 'freeze' },
  goal: { icon: 'locate', color: 'run' },
  custom: { icon: 'create', color: 'run' },
};

export function DerivationCard({ profile, targets }) {
  return (
    <ListCard>
      {listDerivationSteps(targets, profile).map(({ kind, title, detail, figure }) => (
        <ListRow
          key={kind}
          {...APPEARANCES[kind]}
          title={title}
          subtitle={detail}
          trailing={<AppText variant="figureSmall">{figure}</AppText>}
        />
      ))}
      <ListRow
        icon="flame"
        color="success"
        title="Daily target"
        trailing={
          <AppText
            variant="figureSmall"
            color="success"
          >{`${formatNumber(targets.kcal)} kcal`}</AppText>
        }
      />
    </ListCard>
  );
}
