/** Gives each meal item the id that the server's migration gives it, and keeps any that it has. */
export const ADD_MEAL_ITEM_IDS = `
  UPDATE records
  SET value = json_set(
    json_insert(value, '$.isSkipped', json('false')),
    '$.items',
    json((
      SELECT json_group_array(
        json_insert(item.value, '$.id', item.key || ':' || coalesce(item.value ->> 'foodId', ''))
      )
      FROM json_each(records.value, '$.items') AS item
    ))
  )
  WHERE type = 'meal';`;
