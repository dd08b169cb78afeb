import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile, Row, UnitPicker } from '../../../components/index.js';

/** Chooses one of `units`, above an `example` of the athlete's own in the chosen unit. */
export function UnitCard({ icon, color, title, example, exampleLabel, ...pickerProps }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <AppText variant="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
        <UnitPicker label={`${title} unit`} {...pickerProps} />
      </Row>
      <Row align="baseline" isWrapping>
        <AppText variant="figureLarge">{example}</AppText>
        <AppText variant="caption" color="textSecondary">
          {exampleLabel}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
