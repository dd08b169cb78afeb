import { View } from 'react-native';
import { AppText, Pill, Row, StatRow } from '../../../components/index.js';
import { PACE_APPEARANCES } from '../../run/runAppearance.js';
import { PaceGauge } from './PaceGauge.jsx';

/** `pace` is the result of `describeLivePace`, and `variant` the type of its figure. */
export function LivePace({ pace: { value, label, comparison, gauge }, variant }) {
  if (!gauge) return <StatRow stats={[{ value, label }]} variant={variant} />;
  const appearance = PACE_APPEARANCES[comparison];

  return (
    <>
      <Row justify="space-between">
        <View accessible role="group" aria-label={`${value} ${label}`}>
          <AppText variant={variant} maxFontSizeMultiplier={1.15}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
        {appearance && (
          <Pill label={appearance.label} icon={appearance.icon} color={appearance.color} />
        )}
      </Row>
      <PaceGauge gauge={gauge} />
    </>
  );
}
