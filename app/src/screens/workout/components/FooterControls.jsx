import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row, SegmentedControl } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { TableButton } from './TableButton.jsx';

const LOAD_OPTIONS = [
  { value: false, label: 'Added weight' },
  { value: true, label: 'Assistance' },
];

/** `isAssisted` is undefined for an exercise that cannot be assisted. */
export const FooterControls = memo(function FooterControls(props) {
  const { hint, isAssisted, canAddSet, onPressHint, onToggleAssistance, onAddSet } = props;

  return (
    <>
      {isAssisted !== undefined && (
        <SegmentedControl
          label="The load is"
          options={LOAD_OPTIONS}
          value={isAssisted}
          onChange={(value) => value !== isAssisted && onToggleAssistance()}
          style={styles.loadOptions}
        />
      )}
      <Row justify="flex-end" style={styles.footer}>
        {hint !== '' && (
          <TableButton onPress={onPressHint} style={styles.hint}>
            <AppText variant="caption" color="textSecondary">
              {hint}
            </AppText>
          </TableButton>
        )}
        <Button
          label="Add set"
          icon="add"
          variant="text"
          isCompact
          isDisabled={!canAddSet}
          onPress={onAddSet}
          style={styles.button}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  loadOptions: { marginHorizontal: SPACING.md, marginTop: SPACING.sm },
  footer: { paddingLeft: SPACING.lg, paddingVertical: 2 },
  hint: { flex: 1, paddingVertical: SPACING.sm },
  button: { gap: 2, paddingLeft: SPACING.xs },
});
