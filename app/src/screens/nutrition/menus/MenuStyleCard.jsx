import { MENU_STYLE_LABELS } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckMark, FoodImage, RadioCard } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';

const STYLE_DETAILS = {
  batch: {
    picture: 'soup',
    message: 'Cook five dinners, and eat the leftovers for lunch. The shortest shopping list.',
  },
  quick: {
    picture: 'taco',
    message: 'A fresh dish at every meal, and none takes over 15 minutes.',
  },
  varied: { picture: 'pan', message: 'Something new every day, for people who enjoy cooking.' },
};

export function MenuStyleCard({ menuStyle, isSelected, onPress }) {
  const { isLargeText } = useTheme();
  const { picture, message } = STYLE_DETAILS[menuStyle];
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} style={styles.card}>
      {!isLargeText && <FoodImage picture={picture} size={52} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{MENU_STYLE_LABELS[menuStyle]}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <CheckMark isChecked={isSelected} />
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
