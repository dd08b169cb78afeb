import { StyleSheet } from 'react-native';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { Row } from '../layout/Row.jsx';

/** A line of small print with an icon. */
export function Note({ icon = 'information-circle-outline', color = 'textSecondary', children }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
