import { useState } from 'react';
import { SegmentedControl } from '../../../components/index.js';
import { ExerciseHistory } from './ExerciseHistory.jsx';
import { TechniqueGuide } from './TechniqueGuide.jsx';

const SECTION_OPTIONS = [
  { value: 'technique', label: 'Technique' },
  { value: 'history', label: 'History' },
];

export function TechniqueSections({ session, exercise }) {
  const [section, setSection] = useState('technique');

  return (
    <>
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
    </>
  );
}
