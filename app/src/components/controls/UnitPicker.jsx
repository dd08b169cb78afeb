import { StyleSheet } from 'react-native';
import { SegmentedControl } from './SegmentedControl.jsx';

export function UnitPicker({ label, units, value, onChange, style }) {
  return (
    <SegmentedControl
      label={label}
      options={units.map((unit) => ({ value: unit, label: unit }))}
      value={value}
      onChange={onChange}
      style={[styles.picker, style]}
    />
  );
}

const styles = StyleSheet.create({
  picker: { width: 104 },
});
