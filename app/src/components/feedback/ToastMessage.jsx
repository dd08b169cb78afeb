import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { Button } from '../controls/Button.jsx';
import { Row } from '../layout/Row.jsx';

export function ToastMessage({ message, icon, color, action, isVisible, onHide }) {
  const { colors, shadows } = useTheme();

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <Row
      role="status"
      aria-hidden={!isVisible}
      style={[
        styles.toast,
        action && styles.withAction,
        { backgroundColor: colors.input, borderColor: colors.muted, boxShadow: shadows.floating },
      ]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          isCompact
          isDisabled={!isVisible}
          onPress={runAction}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  withAction: { paddingRight: SPACING.xs },
  message: { flex: 1, paddingVertical: SPACING.md },
});
