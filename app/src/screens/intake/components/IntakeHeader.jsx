import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Logo, ProgressBar, Row } from '../../../components/index.js';
import { SCREEN_MARGIN, SIZES, SPACING } from '../../../theme/index.js';

export function IntakeHeader({ stepNumber, stepCount }) {
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      {stepNumber === 1 ? (
        <View style={styles.logo}>
          <Logo size={24} />
        </View>
      ) : (
        <IconButton
          icon="chevron-back"
          label="Back"
          fill="transparent"
          onPress={navigation.goBack}
        />
      )}
      <ProgressBar label="Intake progress" progress={stepNumber / stepCount} style={styles.bar} />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {`Step ${stepNumber} of ${stepCount}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xs, paddingRight: SCREEN_MARGIN, paddingTop: SPACING.sm },
  logo: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { flex: 1 },
});
