import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { Row } from '../layout/Row.jsx';

/** A line of small print with an icon. */
export function Note({ icon = 'information-circle-outline', color = 'textSecondary', children }) {
  const { isLargeText } = useTheme();
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={color} style={isLargeText && styles.firstLineIcon} />
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  firstLineIcon: { marginTop: 5 },
  text: { flex: 1 },
});
