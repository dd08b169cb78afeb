import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, DishPicture, Icon, PressableScale, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { useFavoriteRecipes } from '../hooks/useFavoriteRecipes.js';

/** A recipe to choose, for a wrapping row of two columns. */
export function DishTile({ recipe, caption, isLoading = false, onPress }) {
  const { colors, isLargeText } = useTheme();
  const isFavorite = useFavoriteRecipes().isFavorite(recipe);

  const minutes = `${recipe.minutes} min`;
  return (
    <PressableScale
      aria-label={[recipe.name, minutes, caption, isFavorite && 'favorite']
        .filter(Boolean)
        .join(', ')}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.tile, isLargeText && styles.wideTile, { backgroundColor: colors.input }]}
    >
      <Row justify="space-between" align="flex-start">
        <DishPicture recipe={recipe} size={60} />
        <View style={styles.details}>
          <AppText variant="captionStrong" color="success">
            {minutes}
          </AppText>
          {isLoading && <ActivityIndicator aria-hidden color={colors.success} />}
          {isFavorite && !isLoading && <Icon name="heart" size={18} color="danger" />}
        </View>
      </Row>
      <AppText variant="bodyStrong" style={styles.name}>
        {recipe.name}
      </AppText>
      {caption && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  wideTile: { flexBasis: '100%' },

  details: { alignItems: 'flex-end', gap: SPACING.xs },
  name: { flexGrow: 1, marginTop: SPACING.xs },
});
