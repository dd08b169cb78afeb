import { DishPicture, ListRow } from '../../../components/index.js';

export function DishRow({ dish: { meal, title, detail } }) {
  return (
    <ListRow
      accessible
      leading={<DishPicture meal={meal} size={48} />}
      title={title}
      subtitle={detail}
    />
  );
}
