import { describeLivePace } from '@kilomile/domain';
import { View } from 'react-native';
import { AppText, Card, Pill, Row } from '../../../components/index.js';
import { PACE_APPEARANCES } from '../../run/runAppearance.js';
import { PaceGauge } from './PaceGauge.jsx';

export function LivePaceCard({ openRun, status, isCompact, style }) {
  const { value, label, gauge } = describeLivePace(openRun, status);
  const appearance = PACE_APPEARANCES[gauge?.comparison];

  return (
    <Card style={style}>
      <Row justify="space-between">
        <View accessible role="group" aria-label={`${value} ${label}`}>
          <AppText variant={isCompact ? 'figureLarge' : 'display'} maxFontSizeMultiplier={1.15}>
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
      {gauge && <PaceGauge gauge={gauge} />}
    </Card>
  );
}
