import { DISTANCE_UNITS } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import {
  DistanceField,
  DurationField,
  FormField,
  Row,
  SectionLabel,
} from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { AnswerUnitPicker } from './AnswerUnitPicker.jsx';

export function CurrentRunningFields({ form, distanceUnit }) {
  const { control } = form;
  const { isLargeText } = useTheme();
  const style = isLargeText ? styles.fullWidth : styles.halfWidth;
  const distanceProps = { as: DistanceField, control, distanceUnit, style };

  return (
    <>
      <Row isWrapping justify="space-between">
        <SectionLabel>The last month (optional)</SectionLabel>
        <AnswerUnitPicker
          form={form}
          name="distanceUnit"
          label="Distance unit"
          units={DISTANCE_UNITS}
        />
      </Row>
      <Row align="flex-start" isWrapping={isLargeText}>
        <FormField name="weeklyRunKm" label="Weekly distance" {...distanceProps} />
        <FormField name="longestRunKm" label="Longest run" {...distanceProps} />
      </Row>
      <FormField
        as={DurationField}
        control={control}
        name="fiveKSeconds"
        label="Recent 5K time"
        hint="Without one, your paces start from your level."
      />
    </>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
});
