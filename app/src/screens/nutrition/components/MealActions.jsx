import { isMenuDate } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useOpenPlatePhoto } from '../../assistant/hooks/useOpenPlatePhoto.js';
import { DishChoicesSheet } from '../menus/DishChoicesSheet.jsx';
import { MealActionButton } from './MealActionButton.jsx';

/** The buttons at the bottom of a meal's card. `children` come first. */
export function MealActions({ meal, children }) {
  const today = useToday();
  const openPlatePhoto = useOpenPlatePhoto();
  const [isChoosing, setIsChoosing] = useState(false);
  const { date, slot } = meal;

  return (
    <>
      <Divider />
      <Row gap="xs" align="flex-start" style={styles.actions}>
        {children}
        {isMenuDate(date, today) && !meal.checked && (
          <MealActionButton
            icon="shuffle"
            label="Another dish"
            aria-label={`Another dish for ${slot}`}
            onPress={() => setIsChoosing(true)}
          />
        )}
        {date <= today && (
          <MealActionButton
            icon="camera-outline"
            label="Photo"
            aria-label={`Photograph ${slot}`}
            onPress={() => openPlatePhoto({ date, slot })}
          />
        )}
      </Row>
      <DishChoicesSheet isOpen={isChoosing} meal={meal} onClose={() => setIsChoosing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.xs },
});
