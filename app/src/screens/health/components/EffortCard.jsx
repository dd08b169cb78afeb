import { describeHealthRun, getEffortNoticeId, getSessionTitle } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  EffortPicker,
  IconButton,
  ListRow,
  Pill,
} from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { useServices } from '../../../stores/AppContext.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { useUndoableChange } from '../../calendar/useUndoableChange.js';
import { MatchSheet } from './MatchSheet.jsx';

export function EffortCard({ runLog, today }) {
  const { colors } = useTheme();
  const { health } = useServices();
  const profile = useProfile();
  const session = useRecord('session', runLog.id);
  const dispatchOperation = useDispatchOperation();
  const applyChange = useUndoableChange();
  const [isMatchOpen, setIsMatchOpen] = useState(false);
  const matchText = session ? `Logged as ${getSessionTitle(session)}` : 'Logged as an extra run';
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
        subtitle={describeHealthRun(runLog, { today, units: profile })}
        trailing={dismissButton}
      />
      <EffortPicker value={null} onChange={saveEffort} />
      <View>
        <Divider />
        <ListRow
          aria-label={`Change match. ${matchText}`}
          title={matchText}
          subtitle={`From ${health.name}`}
          trailing={<Pill icon="swap-horizontal" label="Change" />}
          onPress={() => setIsMatchOpen(true)}
        />
      </View>
      <MatchSheet isOpen={isMatchOpen} runLog={runLog} onClose={() => setIsMatchOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  dismissButton: { marginRight: -SPACING.md },
});
