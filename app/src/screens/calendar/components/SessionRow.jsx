import { formatWeekday } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  ListRow,
  getSessionAppearance,
} from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useSessionTitle } from '../../../hooks/useSessionTitle.js';
import { SPACING } from '../../../theme/index.js';
import { STATUS_APPEARANCES } from '../statusAppearances.js';

export function SessionRow({ entry: { session, status, summary }, onShowOptions }) {
  const openSession = useOpenSession();
  const title = useSessionTitle(session);
  const { icon, color } = getSessionAppearance(session);
  const statusAppearance = STATUS_APPEARANCES[status];
  const isSkipped = status === 'skipped';
  const hasSummary = status === 'planned' || status === 'done';

  const statusIcon = statusAppearance.icon && (
    <Icon name={statusAppearance.icon} color={statusAppearance.color} size={22} />
  );

  return (
    <Card isFlush style={styles.card}>
      <ListRow
        aria-label={`${title}, ${summary}, ${statusAppearance.label}`}
        icon={icon}
        color={isSkipped ? 'textSecondary' : color}
        title={title}
        titleColor={isSkipped ? 'textSecondary' : 'text'}
        subtitle={hasSummary ? summary : statusAppearance.label}
        trailing={statusIcon}
        onPress={() => openSession(session)}
      />
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${title} on ${formatWeekday(session.date)}`}
        fill="transparent"
        color="textSecondary"
        onPress={onShowOptions}
        style={styles.optionsButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.md, paddingRight: 40, borderRadius: 18 },
  optionsButton: { position: 'absolute', top: 0, right: 0, height: '100%' },
});
