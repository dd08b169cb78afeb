import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

function describeChange({ name, before, after }) {
  if (!after)
    return { label: `Remove ${name}, ${before}`, color: 'textSecondary', style: styles.removed };
  if (!before) return { label: `Add ${name}, ${after}`, color: 'success', variant: 'bodyStrong' };
  return { label: `${name}, from ${before} to ${after}` };
}

/** `before` and `after` are formatted amounts. A new entry has no `before`, a removed one no `after`. */
export function ChangeRow({ name, before, after }) {
  const { isLargeText } = useTheme();
  const { label, style, ...textProps } = describeChange({ name, before, after });

  return (
    <Row isWrapping accessible role="group" aria-label={label} style={styles.row}>
      <AppText {...textProps} style={[styles.name, isLargeText && styles.fullWidth, style]}>
        {name}
      </AppText>
      {before && after && (
        <>
          <AppText variant="caption" color="textSecondary">
            {before}
          </AppText>
          <Icon name="arrow-forward" size={13} color="textSecondary" />
        </>
      )}
      <AppText {...textProps} variant={after ? 'bodyStrong' : 'body'} style={style}>
        {after ?? before}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flex: 1, minWidth: '40%' },
  fullWidth: { minWidth: '100%' },
  removed: { textDecorationLine: 'line-through' },
});
