import { formatNumber } from '@kilomile/domain';
import { View } from 'react-native';
import { AppText, Pill, Row } from '../../../components/index.js';

export function ExpenditureHeadline({ kcal, caption = 'kcal burned a day', pillLabel, pillColor }) {
  return (
    <View>
      <Row isWrapping justify="space-between">
        <AppText variant="figureLarge">{formatNumber(kcal)}</AppText>
        <View>
          <Pill label={pillLabel} color={pillColor} />
        </View>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}
