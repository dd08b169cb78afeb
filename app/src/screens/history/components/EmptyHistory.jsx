import { useNavigation } from '@react-navigation/native';
import { Button, Card, EmptyState } from '../../../components/index.js';

const TEXTS_BY_KIND = {
  all: {
    illustration: 'history',
    title: 'Nothing logged yet',
    message: 'Every workout, run and activity that you log is kept here.',
  },
  lift: {
    illustration: 'lift',
    title: 'No workouts yet',
    message: 'Check off a set, and its workout is kept here.',
  },
  run: {
    illustration: 'run',
    title: 'No runs yet',
    message: 'Record or log a run, and it is kept here.',
  },
  activity: {
    illustration: 'history',
    title: 'No other activities yet',
    message: 'Add a ride, swim, class or match in Calendar, and it is kept here.',
  },
};

export function EmptyHistory({ kind }) {
  const navigation = useNavigation();

  return (
    <Card>
      <EmptyState {...TEXTS_BY_KIND[kind]}>
        <Button
          label="Import from another app"
          icon="download-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </Card>
  );
}
