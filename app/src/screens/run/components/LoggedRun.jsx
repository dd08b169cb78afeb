import { compareRunResult, createRunAchievement, listRunLogStats } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Divider, IconButton, ListRow, Pill, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRunRecords } from '../../../stores/recording/useRunRecords.js';
import { RADIUS, SIZES, SPACING } from '../../../theme/index.js';
import { DeleteLogSheet } from '../../calendar/components/DeleteLogSheet.jsx';
import { MeasureBar } from './MeasureBar.jsx';
import { RepeatsCard } from './RepeatsCard.jsx';
import { RunCard } from './RunCard.jsx';
import { RunDetails } from './RunDetails.jsx';
import { RunRecords } from './RunRecords.jsx';
import { SplitCards } from './SplitCards.jsx';
import { StoredRoute } from './StoredRoute.jsx';

const UNPLANNED_RUN_TEXT = { title: 'Your own run', message: 'Every run counts.' };

const ASSUMED_RUN_TEXT = { title: 'Marked as done', message: 'Counted as planned.' };

/** A run's result against its target. */
export function LoggedRun({ run, runLog }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const runRecords = useRunRecords(runLog);
  const result = { session: run, runLog, runRecords };
  const comparison = runLog.isAssumed ? null : compareRunResult(result, profile);
  const { title, message } =
    comparison ?? (runLog.isAssumed ? ASSUMED_RUN_TEXT : UNPLANNED_RUN_TEXT);
  const routeId = runLog.recording?.routeId;
  const isOnTarget = comparison?.outcome === 'onTarget';

  const shareRun = () =>
    navigation.navigate('ShareCard', { achievement: createRunAchievement(result, profile) });

  return (
    <>
      <RunCard
        picture={routeId && <StoredRoute key={routeId} routeId={routeId} />}
        stats={listRunLogStats(runLog, profile)}
      >
        {comparison && (
          <Row align="flex-start">
            {comparison.measures.map((measure) => (
              <MeasureBar key={measure.label} measure={measure} />
            ))}
          </Row>
        )}
        <View style={styles.outcome}>
          <Divider />
          <ListRow
            icon={isOnTarget ? 'checkmark-done' : 'footsteps'}
            color={isOnTarget ? 'success' : 'run'}
            title={title}
            subtitle={message}
            trailing={runLog.effort && <Pill label={`Effort ${runLog.effort}`} color="run" />}
          />
        </View>
      </RunCard>
      <Row>
        <Button
          label="Share"
          icon="share-outline"
          variant="run"
          onPress={shareRun}
          style={styles.button}
        />
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('RunLog', { sessionId: run.id })}
          style={styles.button}
        />
        <IconButton
          icon="trash-outline"
          label="Delete this log"
          fill="input"
          color="danger"
          onPress={() => setIsDeleteOpen(true)}
          style={styles.deleteButton}
        />
      </Row>
      <RunRecords records={runRecords} />
      <RepeatsCard runLog={runLog} />
      <RunDetails runLog={runLog} />
      <SplitCards runLog={runLog} />
      <DeleteLogSheet isOpen={isDeleteOpen} session={run} onClose={() => setIsDeleteOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { marginBottom: -SPACING.md },
  button: { flex: 1 },
  deleteButton: { width: SIZES.button, height: SIZES.button, borderRadius: RADIUS.button },
});
