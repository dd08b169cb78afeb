import { describeRunLog, getEffortNoticeId } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, EffortPicker, IconButton, ListRow } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { useUndoableChange } from '../../calendar/useUndoableChange.js';
import { MatchRow } from '../../run/components/MatchRow.jsx';

export function EffortCard({ runLog, today }) {
  const { colors } = useTheme();

  const profile = useProfile();
  const session = useRecord('session', runLog.id);
  const dispatchOperation = useDispatchOperation();
  const applyChange = useUndoableChange();

  const notice = { noticeId: getEffortNoticeId(runLog), date: runLog.date };

  function saveEffort(effort) {
    const createSave = (changes) => ({
      op: 'saveRunLog',
      payload: { ...runLog, ...changes, session },
    });
    return applyChange({
      message: `Effort ${effort} saved`,
      operations: [createSave({ effort })],
      undoOperations: [createSave({ effort: null })],
    });
  }

  const dismissButton = (
    <IconButton
      icon="close"
      label="Skip the effort"
      fill="transparent"
      color="textSecondary"
      onPress={() => dispatchOperation('dismissNotice', notice)}
      style={styles.dismissButton}
    />
  );

  return (
    <Card style={[styles.card, { borderColor: createTint(colors.run, 0.4) }]}>
      <ListRow
        icon="watch"
        color="run"
        title="How did your run feel?"
        subtitle={describeRunLog(runLog, { today, units: profile })}
        trailing={dismissButton}
      />
      <EffortPicker value={null} onChange={saveEffort} />
      <View>
        <Divider />
        <MatchRow runLog={runLog} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  dismissButton: { marginRight: -SPACING.md },
});
