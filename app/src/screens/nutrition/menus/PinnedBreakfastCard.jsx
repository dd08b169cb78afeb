import { findPinnedBreakfast, listPinnableBreakfasts } from '@kilomile/domain';
import { useState } from 'react';
import { Button, DishPicture, ListCard, ListRow, Row, Sheet } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';
import { DishTile } from './DishTile.jsx';

export function PinnedBreakfastCard() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isOpen, setIsOpen] = useState(false);
  const pinnedRecipe = findPinnedBreakfast(profile);
  const rowProps = pinnedRecipe
    ? {
        leading: <DishPicture recipe={pinnedRecipe} />,
        title: pinnedRecipe.name,
        subtitle: 'Every morning, sized for the day',
      }
    : {
        icon: 'pin-outline',
        color: 'success',
        title: 'Pin a breakfast',
        subtitle: 'Have the same one every morning',
      };

  function pinBreakfast(pinnedBreakfastId) {
    setIsOpen(false);
    updateProfile({ pinnedBreakfastId });
  }

  return (
    <>
      <ListCard>
        <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      </ListCard>
      <Sheet
        isOpen={isOpen}
        title="Pin a breakfast"
        subtitle="Quickest first"
        footer={
          pinnedRecipe && (
            <Button
              label="Unpin breakfast"
              variant="secondary"
              onPress={() => pinBreakfast(null)}
            />
          )
        }
        onClose={() => setIsOpen(false)}
      >
        <Row isWrapping align="stretch">
          {listPinnableBreakfasts(profile).map((recipe) => (
            <DishTile
              key={recipe.id}
              recipe={recipe}
              caption={recipe === pinnedRecipe ? 'Pinned' : undefined}
              onPress={() => pinBreakfast(recipe.id)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
