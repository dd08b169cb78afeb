import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function StepTitle({ question, explanation }) {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title">
        {question}
      </AppText>
      <AppText color="textSecondary">{explanation}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
