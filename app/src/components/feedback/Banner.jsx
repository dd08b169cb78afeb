import { StyleSheet, View } from 'react-native';
import { SPACING, createTint, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { IconTile } from '../base/IconTile.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { Card } from '../layout/Card.jsx';
import { Row } from '../layout/Row.jsx';

/** A card that asks for attention. `children` are its buttons. */
export function Banner({ icon, color = 'lift', title, message, onDismiss, children }) {
  const { colors, isLargeText } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: createTint(colors[color], 0.4) }]}>
      <Row gap="md" align={message ? 'flex-start' : 'center'}>
        {icon && !isLargeText && <IconTile icon={icon} color={color} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" style={onDismiss && styles.dismissibleTitle}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </Row>
      {children && <View style={styles.actions}>{children}</View>}
      {onDismiss && (
        <IconButton
          icon="close"
          label={`Dismiss ${title}`}
          fill="transparent"
          color="textSecondary"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  text: { flex: 1 },
  dismissibleTitle: { marginRight: SPACING.xl },
  dismissButton: { position: 'absolute', top: 2, right: 2 },
  actions: { gap: SPACING.sm },
});
