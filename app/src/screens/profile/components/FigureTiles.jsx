import { formatNumber, formatPace, listMacroBreakdown, listZones } from '@kilomile/domain';
import { Row } from '../../../components/index.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useTargets } from '../../../hooks/useTargets.js';
import { useToday } from '../../../hooks/useToday.js';
import { FigureTile } from './FigureTile.jsx';

export function FigureTiles() {
  const profile = useProfile();
  const targets = useTargets();
  const { thresholdPaceSecPerKm } = useRunZones(useToday());

  const macroSegments = listMacroBreakdown(targets, profile).map(({ macro, kcalShare }) => ({
    color: macro,
    flex: kcalShare,
  }));
  const zoneSegments = listZones(thresholdPaceSecPerKm).map(({ zone }) => ({
    color: `zone${zone}`,
    flex: 1,
  }));

  return (
    <Row gap="md" align="stretch">
      <FigureTile
        routeName="Targets"
        title="Targets"
        figure={formatNumber(targets.kcal)}
        caption="kcal on average"
        segments={macroSegments}
      />
      <FigureTile
        routeName="PaceCalculator"
        title="Pace and zones"
        figure={formatPace(thresholdPaceSecPerKm, profile.distanceUnit)}
        caption={`threshold per ${profile.distanceUnit}`}
        segments={zoneSegments}
      />
    </Row>
  );
}
