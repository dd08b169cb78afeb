import { useState } from 'react';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { MatchList } from './MatchList.jsx';
import { MatchSearch } from './MatchSearch.jsx';
import { Sheet } from '../../../components/index.js';

/** `chosenMatches` maps the `key` of each changed one of `matches` to an exercise id or null. */
export function ExerciseMatches({ matches, chosenMatches, onChange }) {
  const [editedMatch, setEditedMatch] = useState(null);
  const shownMatch = useRetainedValue(editedMatch);
  // A changed match stays in its first list, so that no row moves under the thumb.
  const listProps = { chosenMatches, onEdit: setEditedMatch };

  function chooseExercise(exerciseId) {
    onChange({ ...chosenMatches, [shownMatch.key]: exerciseId });
    setEditedMatch(null);
  }

  return (
    <>
      <MatchList
        label="Not in the catalog"
        matches={matches.filter((match) => !match.exerciseId)}
        {...listProps}
      />
      <MatchList
        label="Matched exercises"
        matches={matches.filter((match) => match.exerciseId)}
        {...listProps}
      />
      <Sheet
        isOpen={editedMatch !== null}
        isTall
        isScrollable={false}
        title="Choose a match"
        subtitle={shownMatch?.sourceName}
        onClose={() => setEditedMatch(null)}
      >
        {shownMatch && (
          <MatchSearch key={shownMatch.key} match={shownMatch} onChoose={chooseExercise} />
        )}
      </Sheet>
    </>
  );
}
