import { AppText, Icon, ListRow } from '../../../components/index.js';

/** `topSet` is one of a workout achievement's `topSets`. */
export function TopSetRow({ topSet: { name, text, isRecord } }) {
  return (
    <ListRow
      accessible
      role="group"
      aria-label={`${isRecord ? 'Record' : 'Top set'}: ${name}, ${text}`}
      leading={<Icon name={isRecord ? 'trophy' : 'barbell'} color={isRecord ? 'run' : 'lift'} />}
      title={name}
      trailing={<AppText variant="figureSmall">{text}</AppText>}
    />
  );
}
