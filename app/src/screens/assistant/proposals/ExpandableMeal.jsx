import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DishPicture, Icon, ListRow } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

/** A row for `meal`. A tap shows or hides `children`, which list its foods. */
export function ExpandableMeal({ meal, title, subtitle, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <View>
      <ListRow
        aria-expanded={isExpanded}
        leading={<DishPicture meal={meal} size={44} />}
        title={title}
        subtitle={subtitle}
        trailing={<Icon name={chevron} size={18} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.foods}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  foods: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
