import { StyleSheet } from 'react-native';
import { Button, Note, Pill, Row } from '../../../components/index.js';
import { SIZES, SPACING } from '../../../theme/index.js';
import { useProposalDecision } from '../hooks/useProposalDecision.js';

const APPLIED_PILL = { label: 'Applied', icon: 'checkmark-circle', color: 'success' };
const PILLS_BY_STATUS = {
  applied: APPLIED_PILL,
  undoable: APPLIED_PILL,
  undone: { label: 'Undone', icon: 'arrow-undo', color: 'textSecondary' },
  dismissed: { label: 'Dismissed', icon: 'close-circle', color: 'textSecondary' },
};

/** Only the chat's latest message has the primary button. */
export function ProposalActions({ message, isLatest }) {
  const { status, isSaving, applyProposal, dismissProposal, undoProposal } =
    useProposalDecision(message);

  if (status === 'outdated') {
    return (
      <Note icon="time-outline">
        This is out of date, so it can’t be applied. Ask again for a fresh one.
      </Note>
    );
  }

  if (status === 'open') {
    return (
      <Row style={styles.actions}>
        <Button
          label="Dismiss"
          variant="secondary"
          isCompact
          onPress={dismissProposal}
          style={styles.button}
        />
        <Button
          label="Apply"
          variant={isLatest ? 'primary' : 'secondary'}
          isCompact
          isLoading={isSaving}
          onPress={applyProposal}
          style={styles.button}
        />
      </Row>
    );
  }

  // Undo takes the side opposite Apply, so that a double tap on Apply cannot reach it.
  return (
    <Row style={styles.actions}>
      {status === 'undoable' && (
        <Button
          label="Undo"
          icon="arrow-undo"
          variant="secondary"
          isCompact
          isLoading={isSaving}
          onPress={undoProposal}
        />
      )}
      <Pill {...PILLS_BY_STATUS[status]} style={styles.pill} />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { minHeight: SIZES.touchTarget, marginTop: SPACING.xs },
  button: { flex: 1 },
  pill: { marginLeft: 'auto' },
});
