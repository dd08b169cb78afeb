import { useState } from 'react';
import { Button, Card, EmptyState, Note, Screen, ScreenHeader } from '../../components/index.js';
import { CustomExerciseList } from './components/CustomExerciseList.jsx';
import { RoutineCard } from './components/RoutineCard.jsx';
import { RoutineSheet } from './components/RoutineSheet.jsx';
import { RoutineTemplates } from './components/RoutineTemplates.jsx';
import { useRoutineActions } from './useRoutineActions.js';
import { useRoutines } from './useRoutines.js';

const PLAN_NOTE =
  'Routines in your plan replace its lifts and take turns. We fit them around your runs the next time you’re online.';

export function RoutinesScreen({ navigation }) {
  const routines = useRoutines();
  const actions = useRoutineActions(routines);
  const [sheetRoutineId, setSheetRoutineId] = useState(null);

  return (
    <Screen
      isRefreshable
      header={<ScreenHeader title="Routines" hasBackButton />}
      footer={
        <Button
          label="New routine"
          icon="add"
          variant={routines.length === 0 ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('RoutineEditor')}
        />
      }
    >
      {routines.length === 0 && (
        <Card>
          <EmptyState
            illustration="lift"
            title="Train your own way"
            message="Build a routine, or save any workout as one. Start it whenever you like, and we’ll fill in your loads."
          />
        </Card>
      )}
      {routines.map((routine, index) => (
        <RoutineCard
          key={routine.id}
          routine={routine}
          isFirst={index === 0}
          onPlanChange={(isInPlan) => actions.setIsInPlan(routine, isInPlan)}
          onShowOptions={() => setSheetRoutineId(routine.id)}
        />
      ))}
      {routines.some(({ isInPlan }) => isInPlan) && <Note>{PLAN_NOTE}</Note>}
      <CustomExerciseList />
      <RoutineTemplates routines={routines} />
      <RoutineSheet
        routines={routines}
        routineId={sheetRoutineId}
        actions={actions}
        onClose={() => setSheetRoutineId(null)}
      />
    </Screen>
  );
}
