import {
  calculatePlannedChangeKg,
  convertFromKg,
  formatNumber,
  formatSignedNumber,
} from '@kilomile/domain';
import { Card, Divider, SectionLabel, StatRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { LimitBanner } from '../../profile/components/LimitBanner.jsx';

/** Shows the `targets` that a form would save. `extraStats` follow the calories and their effect. */
export function TargetsPreview({ targets, extraStats = [] }) {
  const { weightUnit } = useProfile();
  const weeklyChange = convertFromKg(calculatePlannedChangeKg(targets), weightUnit);
  const stats = [
    { value: formatNumber(targets.kcal), label: 'kcal a day', color: 'success' },
    { value: formatSignedNumber(weeklyChange, 1), label: `${weightUnit} a week` },
    ...extraStats,
  ];
  const macroStats = [
    { value: `${targets.proteinG} g`, label: 'protein' },
    { value: `${targets.carbsG} g`, label: 'carbs' },
    { value: `${targets.fatG} g`, label: 'fat' },
  ];

  return (
    <>
      <SectionLabel>What that means</SectionLabel>
      <Card>
        <StatRow stats={stats} />
        <Divider />
        <StatRow stats={macroStats} variant="figureSmall" />
      </Card>
      {targets.derivation.limit && <LimitBanner limit={targets.derivation.limit} />}
    </>
  );
}
