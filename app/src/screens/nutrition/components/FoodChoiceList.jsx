import { findItem, isItemAllowed } from '@kilomile/domain';
import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Divider, SectionLabel } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useFoodChoices } from '../hooks/useFoodChoices.js';
import { CopiedMealCard } from './CopiedMealCard.jsx';
import { FoodChoiceRow } from './FoodChoiceRow.jsx';
import { FoodListFooter } from './FoodListFooter.jsx';

function listSections(foodChoices, { query, listName, profile }) {
  if (query !== '') return [{ key: 'results', data: foodChoices.searchChoices(query) }];
  if (listName !== 'recent') return [{ key: listName, data: foodChoices[listName] }];
  const commonChoices = foodChoices.common.filter((choice) => isItemAllowed(choice, profile));
  return [
    { key: 'recent', data: foodChoices.recent },
    { key: 'common', title: 'Everyday foods', data: commonChoices },
  ];
}

/** Shows the results of `query`, or else the list `listName`. Recent shows all that is selected. */
export function FoodChoiceList({ meal, query, listName, selection, onEditChoice, ...footerProps }) {
  const profile = useProfile();
  const foodChoices = useFoodChoices();
  const listedSections = useMemo(
    () => listSections(foodChoices, { query, listName, profile }),
    [foodChoices, query, listName, profile],
  );
  const isRecentList = query === '' && listName === 'recent';
  const listedChoices = listedSections.flatMap((section) => section.data);
  const otherSelectedChoices = selection.choices.filter(({ id }) => !findItem(listedChoices, id));
  const sections = [
    { key: 'selected', data: isRecentList ? otherSelectedChoices : [] },
    ...listedSections,
  ].filter((section) => section.data.length > 0);

  function renderChoice({ item }) {
    const selectedChoice = findItem(selection.choices, item.id);
    const choice = selectedChoice ?? item;
    return (
      <FoodChoiceRow
        choice={choice}
        isSelected={selectedChoice !== undefined}
        onToggle={() => selection.toggleChoice(choice)}
        onEdit={() => onEditChoice(choice)}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={(choice) => choice.id}
      renderItem={renderChoice}
      renderSectionHeader={({ section }) =>
        section.title && <SectionLabel>{section.title}</SectionLabel>
      }
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        isRecentList ? <CopiedMealCard meal={meal} selection={selection} /> : null
      }
      ListFooterComponent={
        <FoodListFooter
          query={query}
          listName={listName}
          isEmpty={listedChoices.length === 0}
          {...footerProps}
        />
      }
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
