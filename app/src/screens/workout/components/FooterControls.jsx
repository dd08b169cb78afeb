import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, CheckMark, Row } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { TableButton } from './TableButton.jsx';

/** `isAssisted` is undefined for an exercise that cannot be assisted. */
export const FooterControls = memo(function FooterControls(props) {
  const { hint, isAssisted, canAddSet, onPressHint, onToggleAssistance, onAddSet } = props;
  const { isLargeText } = useTheme();

  return (
    <Row justify="flex-end" isWrapping style={styles.footer}>
      {hint !== '' && (
        <TableButton
          onPress={onPressHint}
          style={[styles.hint, { flexBasis: isLargeText ? '100%' : '25%' }]}
        >
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        </TableButton>
      )}
      {isAssisted !== undefined && (
        <TableButton
          role="checkbox"
          aria-label="Assisted"
          aria-checked={isAssisted}
          onPress={onToggleAssistance}
        >
          <Row gap="xs">
            <CheckMark isChecked={isAssisted} size={18} />
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
              Assisted
            </AppText>
          </Row>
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
  );
});

const styles = StyleSheet.create({
  footer: { paddingLeft: SPACING.lg, paddingVertical: 2 },
  hint: { flexGrow: 1, paddingVertical: SPACING.sm },
  button: { gap: 2, paddingLeft: SPACING.xs },
});
