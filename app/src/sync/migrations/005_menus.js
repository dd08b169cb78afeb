/** `json_insert` keeps the values of a record that was downloaded from a migrated server. */
export const ADD_MENU_FIELDS = `
  UPDATE records
  SET value = json_insert(
    value, '$.menuStyle', 'varied', '$.favoriteRecipeIds', json('[]'), '$.pinnedBreakfastId', NULL
  )
  WHERE type = 'profile';

  UPDATE records
  SET value = json_insert(value, '$.menuRule', NULL, '$.batch', NULL)
  WHERE type = 'meal';`;
