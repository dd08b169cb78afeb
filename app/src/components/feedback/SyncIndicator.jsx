import { formatCount } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecordStore, useSyncStore } from '../../stores/AppContext.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { PressableScale } from '../controls/PressableScale.jsx';

function describeConnection(isOnline, pendingCount) {
  const status = isOnline ? 'Can’t sync' : 'Offline';
  return pendingCount === 0
    ? status
    : `${status} · ${formatCount(pendingCount, 'change')} saved here`;
}

/** Shows only while changes cannot reach the server. A tap retries, or reopens a refusal. */
export function SyncIndicator() {
  const { colors, shadows } = useTheme();
  const isOnline = useSyncStore((state) => state.isOnline);
  const isFailing = useSyncStore(
    (state) => state.syncError !== null && state.syncError.code !== 'offline',
  );
  const showRefusal = useSyncStore((state) => state.showRefusal);
  const [retrySync] = useAsyncAction(useSyncStore((state) => state.syncNow));
  const pendingOperations = useRecordStore((state) => state.pendingOperations);
  const refusedOperation = pendingOperations.find((operation) => operation.refusal);

  if (isOnline && !isFailing && !refusedOperation) return null;

  const color = refusedOperation ? 'danger' : 'run';
  const reopenRefusal = () =>
    showRefusal({ id: refusedOperation.id, error: refusedOperation.refusal.error });

  return (
    <PressableScale
      hitSlop={SPACING.sm}
      onPress={refusedOperation ? reopenRefusal : retrySync}
      style={[
        styles.pill,
        {
          backgroundColor: colors.card,
          borderColor: createTint(colors[color], 0.5),
          boxShadow: shadows.floating,
        },
      ]}
    >
      <Icon name={refusedOperation ? 'alert-circle' : 'cloud-offline'} size={16} color={color} />
      <AppText variant="captionStrong" aria-live="polite" maxFontSizeMultiplier={1.3}>
        {refusedOperation
          ? 'A change needs your attention'
          : describeConnection(isOnline, pendingOperations.length)}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
