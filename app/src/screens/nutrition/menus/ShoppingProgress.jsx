import { formatCount } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  Illustration,
  ProgressBar,
  Row,
} from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useServices } from '../../../stores/AppContext.js';
import { useTheme } from '../../../theme/index.js';

/** `listText` is null when nothing is left to buy. */
export function ShoppingProgress({ rows, mealCount, listText }) {
  const { isLargeText } = useTheme();
  const { shareService } = useServices();
  const [shareList] = useAsyncAction(() => shareService.shareText(listText));
  const checkedCount = rows.filter(({ isChecked }) => isChecked).length;
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <Illustration name="basket" width={76} />}
        <View style={styles.text}>
          <AppText variant="figure">{`${checkedCount} of ${rows.length}`}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
          >{`bought, for ${formatCount(mealCount, 'meal')}`}</AppText>
        </View>
        {listText && (
          <IconButton
            icon="share-outline"
            label="Share the list"
            fill="input"
            onPress={shareList}
          />
        )}
      </Row>
      <ProgressBar
        label="Shopping done"
        progress={checkedCount / rows.length}
        color="successFill"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
