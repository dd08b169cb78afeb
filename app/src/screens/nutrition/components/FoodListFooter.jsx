import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ListCard, ListRow } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

const EMPTY_STATES = {
  results: {
    illustration: 'search',
    title: 'No such food yet',
    message: 'Try one food at a time, or a simpler word.',
  },
  recent: {
    illustration: 'search',
    title: 'Nothing logged lately',
    message: 'Search for a food, and it will be here next time.',
  },
  ownFoods: {
    illustration: 'camera',
    title: 'Your own foods go here',
    message: 'Copy a label once, then log it with a tap.',
  },
  ownRecipes: {
    illustration: 'meal',
    title: 'Your recipes go here',
    message: 'Add the ingredients once, and log it by the serving.',
  },
};

/** The ways to add what the results of `query`, or else the list `listName`, lack. */
export function FoodListFooter({ query, listName, isEmpty, onCopyMeal, onDescribeMeal }) {
  const navigation = useNavigation();
  const shownListName = query === '' ? listName : 'results';
  const describeRow = {
    icon: 'chatbubble-ellipses',
    color: 'assistant',
    title: 'Describe it in words',
    subtitle: 'Type or say a whole meal',
    onPress: onDescribeMeal,
  };
  const copyRow = {
    icon: 'copy',
    color: 'lift',
    title: 'Copy a meal',
    subtitle: 'From the last two weeks',
    onPress: onCopyMeal,
  };
  const newFoodRow = {
    icon: 'pricetag',
    color: 'success',
    title: 'New food',
    subtitle: 'From its label',
    onPress: () => navigation.navigate('CustomFood', { name: query }),
  };
  const newRecipeRow = {
    icon: 'bookmark',
    color: 'success',
    title: 'New recipe',
    subtitle: 'From its ingredients',
    onPress: () => navigation.navigate('CustomRecipe'),
  };
  const rowsByListName = {
    results: [newFoodRow, describeRow],
    recent: [copyRow, describeRow],
    ownFoods: [newFoodRow],
    ownRecipes: [newRecipeRow],
  };

  return (
    <View style={styles.footer}>
      {isEmpty && <EmptyState {...EMPTY_STATES[shownListName]} />}
      <ListCard>
        {rowsByListName[shownListName].map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
