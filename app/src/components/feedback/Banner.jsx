import { StyleSheet, View } from 'react-native';
import { SPACING, createTint, useTheme } from '../../theme/index.js';
import { IconButton } from '../controls/IconButton.jsx';
import { Card } from '../layout/Card.jsx';
import { ListRow } from '../layout/ListRow.jsx';

/** A card that asks for attention. `children` are its buttons. */
export function Banner({ icon, color = 'lift', title, message, onDismiss, children }) {
  const { colors } = useTheme();
  const dismissButton = onDismiss && (
    <IconButton
      icon="close"
      label={`Dismiss ${title}`}
      fill="transparent"
      color="textSecondary"
      onPress={onDismiss}
      style={styles.dismissButton}
    />
  );

  return (
    <Card style={[styles.card, { borderColor: createTint(colors[color], 0.4) }]}>
      <ListRow
        icon={icon}
        color={color}
        title={title}
        subtitle={message}
        trailing={dismissButton}
      />
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  dismissButton: { marginRight: -SPACING.md },
  actions: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
