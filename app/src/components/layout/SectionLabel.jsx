import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';

export function SectionLabel({ children }) {
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm },
});
