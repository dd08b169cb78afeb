import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@kilomile/domain';
import { useRecordList } from '../../hooks/useRecords.js';
import { ListCard, ListRow, SectionLabel } from '../../components/index.js';

/** The intake's optional step. It belongs on a page before those that ask about lifts and runs. */
export function IntakeImportCard() {
  const navigation = useNavigation();
  const importCount = useRecordList('import').length;
  const appearance =
    importCount === 0
      ? { icon: 'download', color: 'lift', subtitle: 'Strong, Hevy, Strava or a watch' }
      : {
          icon: 'checkmark-circle',
          color: 'success',
          subtitle: `${formatCount(importCount, 'file')} imported`,
        };

  return (
    <>
      <SectionLabel>Used another app? (optional)</SectionLabel>
      <ListCard>
        <ListRow
          title="Bring your history"
          onPress={() => navigation.navigate('Import')}
          {...appearance}
        />
      </ListCard>
    </>
  );
}
