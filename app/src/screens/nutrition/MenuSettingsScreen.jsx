import { MENU_STYLES, MENU_STYLE_LABELS } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ConfirmSheet,
  DishPicture,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components/index.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { SPACING } from '../../theme/index.js';
import { useFavoriteRecipes } from './hooks/useFavoriteRecipes.js';
import { FavoriteButton } from './menus/FavoriteButton.jsx';
import { MenuStyleCard } from './menus/MenuStyleCard.jsx';
import { PinnedBreakfastCard } from './menus/PinnedBreakfastCard.jsx';

export function MenuSettingsScreen() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { favoriteRecipes } = useFavoriteRecipes();
  const [requestedStyle, setRequestedStyle] = useState(profile.menuStyle);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestStyle(menuStyle) {
    setRequestedStyle(menuStyle);
    setIsConfirming(menuStyle !== profile.menuStyle);
  }

  function confirmStyle() {
    setIsConfirming(false);
    updateProfile({ menuStyle: requestedStyle });
  }

  return (
    <Screen header={<ScreenHeader hasBackButton title="Menu settings" />}>
      <SectionLabel>How you cook</SectionLabel>
      <View role="radiogroup" aria-label="Menu style" style={styles.styleCards}>
        {MENU_STYLES.map((menuStyle) => (
          <MenuStyleCard
            key={menuStyle}
            menuStyle={menuStyle}
            isSelected={menuStyle === profile.menuStyle}
            onPress={() => requestStyle(menuStyle)}
          />
        ))}
      </View>
      <SectionLabel>Breakfast</SectionLabel>
      <PinnedBreakfastCard />
      <SectionLabel>Favorites</SectionLabel>
      <ListCard>
        {favoriteRecipes.length === 0 && (
          <ListRow
            icon="heart-outline"
            color="danger"
            title="No favorites yet"
            subtitle="Tap the heart on a recipe, and new weeks will serve it more often"
          />
        )}
        {favoriteRecipes.map((recipe) => (
          <ListRow
            key={recipe.id}
            leading={<DishPicture recipe={recipe} />}
            title={recipe.name}
            subtitle={`${recipe.cuisine} · ${recipe.minutes} min`}
            trailing={<FavoriteButton recipe={recipe} />}
          />
        ))}
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Switch to ${MENU_STYLE_LABELS[requestedStyle]}?`}
        message="Your planned meals and shopping list change from today. Meals that you have checked, edited or already cooked stay."
        confirmLabel="Switch"
        confirmVariant="primary"
        onConfirm={confirmStyle}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  styleCards: { gap: SPACING.sm },
});
