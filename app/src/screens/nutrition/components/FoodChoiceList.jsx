import { createFoodChoices, isFoodAllowed } from '@kilomile/domain';
import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import {
  Button,
  Divider,
  EmptyState,
  SectionLabel,
  useBottomInset,
} from '../../../components/index.js';
import { useProfile, useRecordList } from '../../../hooks/useRecords.js';
import { SCREEN_MARGIN } from '../../../theme/index.js';
import { useRecentMeals } from '../hooks/useRecentMeals.js';
import { FoodChoiceRow } from './FoodChoiceRow.jsx';

function listSections(foodChoices, query, profile) {
  if (query.trim() !== '') return [{ title: 'Results', data: foodChoices.searchChoices(query) }];
  return [
    { title: 'Recent', data: foodChoices.recent },
    { title: 'Your foods', data: foodChoices.own },
    {
      title: 'Everyday foods',
      data: foodChoices.common.filter(({ food }) => isFoodAllowed(food, profile)),
    },
  ];
}

export function FoodChoiceList({ query, header, onChoose, onCreateFood }) {
  const profile = useProfile();
  const recentMeals = useRecentMeals();
  const customFoods = useRecordList('customFood');
  const foodChoices = useMemo(
    () => createFoodChoices({ recentMeals, customFoods }),
    [recentMeals, customFoods],
  );
  const sections = useMemo(
    () => listSections(foodChoices, query, profile).filter((section) => section.data.length > 0),
    [foodChoices, query, profile],
  );

  const emptyState = (
    <EmptyState
      illustration="search"
      title="No such food yet"
      message="Try a simpler word, or add it from its label."
    >
      <Button label="Create this food" onPress={onCreateFood} />
    </EmptyState>
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={(choice) => choice.food.id}
      renderItem={({ item }) => <FoodChoiceRow choice={item} onPress={() => onChoose(item)} />}
      renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
});
