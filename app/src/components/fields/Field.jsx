import { StyleSheet, View } from 'react-native';
import { AppText } from '../base/AppText.jsx';
import { FieldError } from './FieldError.jsx';

/** Puts a label above an input, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label && <AppText variant="captionStrong">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
