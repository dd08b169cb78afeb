import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { usePremiumState } from '../../../hooks/usePremium.js';
import { SPACING } from '../../../theme/index.js';
import { usePremiumEndDate } from '../usePremiumEndDate.js';

export function PaywallHeading() {
  const isLapsed = usePremiumState() === 'lapsed';
  const endDate = usePremiumEndDate();

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" align="center">
        {isLapsed ? 'Pick up where\nyou left off' : 'Your whole week,\nplanned for you'}
      </AppText>
      {isLapsed && (
        <AppText color="textSecondary" align="center">
          {`Premium ended on ${endDate}.\nEverything you logged is still here.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
