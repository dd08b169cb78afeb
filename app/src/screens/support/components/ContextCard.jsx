import { formatScreenName, listSupportContext } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, ListCard, Row, SectionLabel } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function ContextCard({ request }) {
  const entries = listSupportContext({
    ...request,
    screenName: formatScreenName(request.screenName),
  });
  if (entries.length === 0) return null;

  return (
    <>
      <SectionLabel>Sent with your message</SectionLabel>
      <ListCard>
        {entries.map(({ label, value }) => (
          <Row key={label} gap="lg" align="flex-start" style={styles.row}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText
              numberOfLines={1}
              ellipsizeMode="middle"
              variant="captionStrong"
              align="right"
              style={styles.value}
            >
              {value}
            </AppText>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  value: { flex: 1 },
});
