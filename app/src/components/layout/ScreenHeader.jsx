import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { Row } from './Row.jsx';

/** `children` are the controls on the right. */
export function ScreenHeader({ overline, title, hasBackButton = false, children }) {
  const navigation = useNavigation();

  return (
    <Row gap="md" style={styles.header}>
      {hasBackButton && (
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        {overline && (
          <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {overline}
          </AppText>
        )}
        {title && (
          <AppText
            role="heading"
            variant={hasBackButton ? 'subtitle' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.25}
          >
            {title}
          </AppText>
        )}
      </View>
      {children && <Row>{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  titles: { flex: 1 },
});
