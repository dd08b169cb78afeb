import { useState } from 'react';
import { useImportUnits } from '../useImportUnits.js';
import { AppText, Button, Field, SegmentedControl, Sheet } from '../../../components/index.js';

const UNIT_FIELDS = [
  {
    name: 'weightUnit',
    label: 'Weights',
    options: [
      { value: 'kg', label: 'Kilograms' },
      { value: 'lb', label: 'Pounds' },
    ],
  },
  {
    name: 'distanceUnit',
    label: 'Distances',
    options: [
      { value: 'km', label: 'Kilometers' },
      { value: 'mi', label: 'Miles' },
    ],
  },
];

export function UnitsSheet({ message, onChoose, ...sheetProps }) {
  const [units, setUnits] = useState(useImportUnits());

  return (
    <Sheet
      icon="barbell"
      color="lift"
      title="Which units did you use?"
      footer={<Button label="Use these units" onPress={() => onChoose(units)} />}
      {...sheetProps}
    >
      <AppText color="textSecondary">{message}</AppText>
      {UNIT_FIELDS.map(({ name, label, options }) => (
        <Field key={name} label={label}>
          <SegmentedControl
            label={label}
            options={options}
            value={units[name]}
            onChange={(unit) => setUnits({ ...units, [name]: unit })}
          />
        </Field>
      ))}
    </Sheet>
  );
}
