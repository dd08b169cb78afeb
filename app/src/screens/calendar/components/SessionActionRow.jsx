import { ListRow } from '../../../components/index.js';

const ROWS_BY_ACTION = {
  open: { icon: 'eye', title: 'Open' },
  move: { icon: 'swap-vertical', title: 'Move to another day' },
  adjust: { icon: 'options', title: 'Make it shorter or easier' },
  skip: { icon: 'play-skip-forward', title: 'Skip this session' },
  unskip: { icon: 'arrow-undo', title: 'Put back in my week' },
  editLog: { icon: 'create', title: 'Edit this log' },
  remove: { icon: 'trash', title: 'Remove', color: 'danger', titleColor: 'danger' },
  discard: { icon: 'trash', title: 'Discard workout', color: 'danger', titleColor: 'danger' },
  deleteLog: { icon: 'trash', title: 'Delete this log', color: 'danger', titleColor: 'danger' },
};

/** `action` is 'open', 'discard', or an entry of `listSessionActions`. */
export function SessionActionRow({ action, onPress }) {
  return <ListRow {...ROWS_BY_ACTION[action]} trailing={null} onPress={onPress} />;
}
