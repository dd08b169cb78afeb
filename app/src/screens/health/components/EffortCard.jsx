import {
  formatRelativeDay,
  getEffortNoticeId,
  getSessionTitle,
  listRunLogStats,
} from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  EffortPicker,
  IconButton,
  ListRow,
  Pill,
  Row,
  StatRow,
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
  const heartRateBpm = runLog.recording?.averageHeartRateBpm;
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
        title={session ? getSessionTitle(session) : 'Extra run'}
        subtitle={`${formatRelativeDay(runLog.date, today)} · ${health.name}`}
        trailing={dismissButton}
      />
      <StatRow stats={listRunLogStats(runLog, profile)} align="left" />
      <Row>
        <View style={styles.question}>
          <AppText role="heading" variant="heading">
            How did it feel?
          </AppText>
        </View>
        {heartRateBpm && <Pill icon="heart" color="danger" label={`${heartRateBpm} bpm`} />}
      </Row>
      <EffortPicker value={null} onChange={saveEffort} />
      <Button
        label={session ? 'Change match' : 'Match to a planned run'}
        icon="swap-horizontal"
        variant="secondary"
        isCompact
        onPress={() => setIsMatchOpen(true)}
      />
      <MatchSheet isOpen={isMatchOpen} runLog={runLog} onClose={() => setIsMatchOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.xs },
  dismissButton: { marginRight: -SPACING.md },
  question: { flex: 1 },
});
