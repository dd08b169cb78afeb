import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenFrame, ScreenHeader, SegmentedControl } from '../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/index.js';
import { HistoryList } from './components/HistoryList.jsx';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'lift', label: 'Workouts' },
  { value: 'run', label: 'Runs' },
  { value: 'activity', label: 'Other' },
];

/** Opens on the optional `route.params.kind`. */
export function HistoryScreen({ route }) {
  const [kind, setKind] = useState(route.params?.kind ?? 'all');

  return (
    <ScreenFrame>
      <ScreenHeader title="History" hasBackButton />
      <SegmentedControl
        label="Show"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
        style={styles.filter}
      />
      <HistoryList key={kind} kind={kind} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
