import { AppText, ListRow } from '../../../components/index.js';

/** `topSet` is one of a workout achievement's `topSets`. */
export function TopSetRow({ topSet: { name, text, isRecord }, onPress }) {
  const color = isRecord ? 'run' : 'lift';

  return (
    <ListRow
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${isRecord ? 'Record' : 'Top set'}: ${name}, ${text}`}
      icon={isRecord ? 'trophy' : 'barbell'}
      color={color}
      title={name}
      subtitle={isRecord ? 'New record' : undefined}
      trailing={
        <AppText variant="figureSmall" color={isRecord ? color : 'text'}>
          {text}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
