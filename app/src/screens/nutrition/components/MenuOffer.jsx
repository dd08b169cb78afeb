import { MEAL_SLOTS, MEAL_SLOT_LABELS } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, FoodImage, Pill, Row } from '../../../components/index.js';
import { usePremiumState } from '../../../hooks/usePremium.js';
import { SPACING } from '../../../theme/index.js';
import { FirstMenuList } from '../../plan/components/FirstMenuList.jsx';
import { useNewMenu } from '../hooks/useMenuRequest.js';

const PREVIEW_PICTURES = {
  breakfast: 'pancakes',
  lunch: 'salad',
  snack: 'strawberry',
  dinner: 'pasta',
};
const BUTTON_LABELS = {
  free: 'Unlock daily menus',
  lapsed: 'Renew Premium',
  premium: 'Make a menu',
};

/** Shown on a day that could have a menu and has none. */
export function MenuOffer({ day }) {
  const premiumState = usePremiumState();
  const [requestNewMenu, isLoading] = useNewMenu(day.date);
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="heading">Your meals, planned</AppText>
        {premiumState !== 'premium' && <Pill label="Premium" icon="lock-closed" color="run" />}
      </Row>
      {premiumState === 'free' ? (
        <FirstMenuList />
      ) : (
        <Row align="flex-start">
          {MEAL_SLOTS.map((slot) => (
            <View key={slot} style={styles.dish}>
              <FoodImage picture={PREVIEW_PICTURES[slot]} size={56} />
              <AppText
                variant="micro"
                color="textSecondary"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {MEAL_SLOT_LABELS[slot]}
              </AppText>
            </View>
          ))}
        </Row>
      )}
      <AppText variant="caption" color="textSecondary">
        Four dishes a day, weighed out for your goal and that day’s training, with recipes and a
        shopping list.
      </AppText>
      <Button label={BUTTON_LABELS[premiumState]} isLoading={isLoading} onPress={requestNewMenu} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dish: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
