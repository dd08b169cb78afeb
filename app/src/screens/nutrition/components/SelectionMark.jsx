import { CheckMark, Icon } from '../../../components/index.js';

export function SelectionMark({ isSelected }) {
  return isSelected ? (
    <CheckMark isChecked />
  ) : (
    <Icon name="add-circle" size={28} color="success" />
  );
}
