import {
  createRecipeItem,
  customRecipeFormSchema,
  listCustomRecipeOperations,
} from '@kilomile/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  Button,
  Card,
  ConfirmSheet,
  FormField,
  IconButton,
  NumberField,
  Screen,
  ScreenHeader,
  SectionLabel,
  TextField,
} from '../../components/index.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices } from '../../stores/AppContext.js';
import { DraftItemList } from './components/DraftItemList.jsx';
import { NutrientStats } from './components/NutrientStats.jsx';
import { useOwnFoodEditor } from './hooks/useOwnFoodEditor.js';

/** Edits the recipe with the route's `customRecipeId`, or creates one from `name` and `ingredients`. */
export function CustomRecipeScreen({ route }) {
  const { customRecipeId, name = '', ingredients = [] } = route.params ?? {};
  const { device } = useServices();
  const [id] = useState(() => customRecipeId ?? device.createId());
  const customRecipe = useRecord('customRecipe', customRecipeId);
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(customRecipeFormSchema),
    defaultValues: customRecipe ?? { id, name, servingCount: 1, ingredients },
  });
  const recipe = useWatch({ control });
  const { saveRecord, deleteRecord, discardSheetProps } = useOwnFoodEditor({
    record: customRecipe,
    noun: 'Recipe',
    hasChanges: formState.isDirty,
    listSaveOperations: listCustomRecipeOperations,
    deleteOp: 'deleteCustomRecipe',
  });

  const header = (
    <ScreenHeader hasBackButton title={customRecipeId ? 'Edit recipe' : 'New recipe'}>
      {customRecipe && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label="Delete recipe"
          onPress={deleteRecord}
        />
      )}
    </ScreenHeader>
  );
  const footer = <Button label="Save recipe" onPress={handleSubmit(saveRecord)} />;

  return (
    <Screen header={header} footer={footer}>
      <Card>
        <FormField
          as={TextField}
          control={control}
          name="name"
          label="Name"
          placeholder="Sunday chili"
        />
        <FormField
          as={NumberField}
          control={control}
          name="servingCount"
          label="Servings"
          hint="How many the whole recipe makes."
          selectTextOnFocus
        />
      </Card>
      {recipe.ingredients.length > 0 && recipe.servingCount >= 1 && (
        <>
          <SectionLabel>Per serving</SectionLabel>
          <Card>
            <NutrientStats nutrients={createRecipeItem(recipe, 1)} />
          </Card>
        </>
      )}
      <SectionLabel>Ingredients</SectionLabel>
      <FormField
        as={DraftItemList}
        control={control}
        name="ingredients"
        addLabel="Add an ingredient"
        removeLabel="Remove from the recipe"
      />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
