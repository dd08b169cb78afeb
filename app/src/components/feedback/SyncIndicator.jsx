import { formatCount } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecordStore, useSyncStore } from '../../stores/AppContext.js';
import { RADIUS, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { PressableScale } from '../controls/PressableScale.jsx';

function describeConnection({ isOnline, errorCode, pendingCount }) {
  if (errorCode === 'upgrade_required') return 'Update Kilomile to sync';
  const status = isOnline ? 'Can’t sync' : 'Offline';
  return pendingCount === 0
    ? status
    : `${status} · ${formatCount(pendingCount, 'change')} saved here`;
}

/** Shows only while changes cannot reach the server. A tap retries, or reopens a refusal. */
export function SyncIndicator() {
  const { colors } = useTheme();
  const isOnline = useSyncStore((state) => state.isOnline);
  const errorCode = useSyncStore((state) => state.syncError?.code);
  const isFailing = errorCode !== undefined && errorCode !== 'offline';
  const showRefusal = useSyncStore((state) => state.showRefusal);
  const [retrySync] = useAsyncAction(useSyncStore((state) => state.syncNow));
  const pendingOperations = useRecordStore((state) => state.pendingOperations);
  const refusedOperation = pendingOperations.find((operation) => operation.refusal);

  if (isOnline && !isFailing && !refusedOperation) return null;

  const color = refusedOperation ? 'onPrimary' : 'text';
  const reopenRefusal = () =>
    showRefusal({ id: refusedOperation.id, error: refusedOperation.refusal.error });

  return (
    <PressableScale
      hitSlop={{ top: SPACING.lg }}
      onPress={refusedOperation ? reopenRefusal : retrySync}
      style={[
        styles.strip,
        { backgroundColor: refusedOperation ? colors.dangerFill : colors.muted },
      ]}
    >
      <Icon name={refusedOperation ? 'alert-circle' : 'cloud-offline'} size={16} color={color} />
      <AppText variant="captionStrong" color={color} aria-live="polite" maxFontSizeMultiplier={1.3}>
        {refusedOperation
          ? 'A change needs your attention'
          : describeConnection({ isOnline, errorCode, pendingCount: pendingOperations.length })}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
});
