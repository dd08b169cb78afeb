import { listRoutineTemplates } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, SectionLabel } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useExerciseLimits } from '../../workout/useExerciseLimits.js';
import { summarizeRoutine } from '../routineText.js';
import { RoutineTile } from './RoutineTile.jsx';

/** The templates whose names none of `routines` has. Each opens in the editor. */
export function RoutineTemplates({ routines }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const limits = useExerciseLimits(useToday());
  const templates = listRoutineTemplates({ profile, limits }).filter((template) =>
    routines.every(({ name }) => name !== template.name),
  );
  if (templates.length === 0) return null;

  return (
    <>
      <SectionLabel>Start from a template</SectionLabel>
      <ListCard>
        {templates.map((template) => (
          <ListRow
            key={template.name}
            leading={<RoutineTile routine={template} />}
            title={template.name}
            subtitle={summarizeRoutine(template)}
            onPress={() => navigation.navigate('RoutineEditor', { template })}
          />
        ))}
      </ListCard>
    </>
  );
}
