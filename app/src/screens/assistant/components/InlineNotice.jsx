import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';

/** A one-row warning, low enough to sit above the keyboard. `children` is its button. */
export function InlineNotice({ icon, title, message, children }) {
  const { colors } = useTheme();

  return (
    <Card role="alert" style={[styles.card, { borderColor: createTint(colors.run, 0.4) }]}>
      <ListRow icon={icon} color="run" title={title} subtitle={message} trailing={children} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: SPACING.md },
});
