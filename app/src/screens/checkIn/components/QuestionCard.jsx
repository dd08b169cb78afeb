import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row } from '../../../components/index.js';

/** `status` is a short text at the end of the title's line. */
export function QuestionCard({ icon, color, title, status, onLayout, children }) {
  return (
    <Card onLayout={onLayout}>
      <Row isWrapping>
        <Icon name={icon} color={color} />
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.8} style={styles.title}>
          {title}
        </AppText>
        {status && (
          <AppText variant="caption" color="textSecondary">
            {status}
          </AppText>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: '60%' },
});
