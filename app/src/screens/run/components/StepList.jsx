import { describeRunSteps } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { ListCard, ListRow } from '../../../components/index.js';
import { RADIUS, useTheme } from '../../../theme/index.js';
import { getZoneColor } from '../runAppearance.js';
import { PaceText } from './PaceText.jsx';

/** Each kind of step in `run` with its pace, keyed to the chart by its zone's colour. */
export function StepList({ run, paceSettings }) {
  const { colors } = useTheme();

  return (
    <ListCard>
      {describeRunSteps(run, paceSettings).map(({ zone, title, detail, paceRange }) => (
        <ListRow
          key={title}
          accessible
          leading={
            <View style={[styles.zoneMark, { backgroundColor: colors[getZoneColor(zone)] }]} />
          }
          title={title}
          subtitle={detail}
          trailing={
            paceRange && <PaceText distanceUnit={paceSettings.distanceUnit}>{paceRange}</PaceText>
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  zoneMark: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.round },
});
