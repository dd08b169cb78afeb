import { describeExerciseEquipment } from '@kilomile/domain';
import { useState } from 'react';
import { SegmentedControl, Sheet } from '../../../components/index.js';
import { ExerciseHistory } from './ExerciseHistory.jsx';
import { TechniqueGuide } from './TechniqueGuide.jsx';

const SECTION_OPTIONS = [
  { value: 'technique', label: 'Technique' },
  { value: 'history', label: 'History' },
];

export function TechniqueSheet({ session, exercise, firstSection = 'technique', ...sheetProps }) {
  const [section, setSection] = useState(firstSection);

  return (
    <Sheet
      icon="barbell"
      title={exercise.name}
      subtitle={describeExerciseEquipment(exercise)}
      isTall
      {...sheetProps}
    >
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'technique' ? (
        <TechniqueGuide exercise={exercise} />
      ) : (
        <ExerciseHistory session={session} exercise={exercise} />
      )}
    </Sheet>
  );
}
