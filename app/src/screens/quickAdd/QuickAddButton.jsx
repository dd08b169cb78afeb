import { EXTRAS_SLOT, formatRelativeDay } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DividedList, IconButton, ListRow, Sheet } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { getActivityAppearance } from '../activities/activityAppearance.js';
import { useActivitySheet } from '../activities/useActivitySheet.jsx';
import { useOpenPlatePhoto } from '../assistant/hooks/useOpenPlatePhoto.js';
import { WeighInSheet } from '../progress/components/WeighInSheet.jsx';
import { RecentExtras } from './components/RecentExtras.jsx';

/** The plus in a tab's header. Food is logged on `date`, which must not be after today. */
export function QuickAddButton({ date }) {
  const navigation = useNavigation();
  const today = useToday();
  const openPlatePhoto = useOpenPlatePhoto();
  const [sheetName, setSheetName] = useState(null);
  const { activitySheet, addActivity } = useActivitySheet();
  const closeSheet = () => setSheetName(null);

  const entries = [
    {
      icon: 'fast-food',
      color: 'success',
      title: 'Food or drink',
      subtitle: 'An extra, counted at once',
      onSelect: () => navigation.navigate('AddFood', { date, slot: EXTRAS_SLOT }),
    },
    {
      icon: 'camera',
      color: 'assistant',
      title: 'Plate photo',
      subtitle: 'A whole meal from one picture',
      onSelect: () => openPlatePhoto({ date }),
    },
    {
      icon: 'scale',
      color: 'lift',
      title: 'Weigh-in',
      subtitle: 'Today’s weight',
      onSelect: () => setSheetName('weighIn'),
    },
    {
      icon: 'footsteps',
      color: 'run',
      title: 'Unplanned run',
      subtitle: 'Its distance and time',
      onSelect: () => navigation.navigate('RunLog', { date, focus: 'easy' }),
    },
    {
      ...getActivityAppearance({ type: 'ride' }),
      title: 'Another activity',
      subtitle: 'A ride, swim, walk, class or match',
      onSelect: () => addActivity(date),
    },
  ];

  function selectEntry(onSelect) {
    closeSheet();
    onSelect();
  }

  return (
    <>
      <IconButton
        icon="add"
        label="Log something"
        color="lift"
        onPress={() => setSheetName('entries')}
      />
      <Sheet
        isOpen={sheetName === 'entries'}
        title="Log something"
        subtitle={formatRelativeDay(date, today)}
        onClose={closeSheet}
      >
        <DividedList>
          {entries.map(({ onSelect, ...entry }) => (
            <ListRow key={entry.title} {...entry} onPress={() => selectEntry(onSelect)} />
          ))}
        </DividedList>
        <RecentExtras date={date} isEnabled={sheetName === 'entries'} onLog={closeSheet} />
      </Sheet>
      <WeighInSheet isOpen={sheetName === 'weighIn'} onClose={closeSheet} />
      {activitySheet}
    </>
  );
}
