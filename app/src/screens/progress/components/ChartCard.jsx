import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile, Row } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

export function ChartCard({ icon, color, title, action, children }) {
  const { isLargeText } = useTheme();

  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <IconTile icon={icon} color={color} size={36} />}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
