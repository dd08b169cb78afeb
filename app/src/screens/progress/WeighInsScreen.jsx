import { useState } from 'react';
import { Button, ScreenFrame, ScreenHeader } from '../../components/index.js';
import { WeighInList } from './components/WeighInList.jsx';
import { WeighInSheet } from './components/WeighInSheet.jsx';

export function WeighInsScreen() {
  const [sheetProps, setSheetProps] = useState({ isOpen: false });
  const openSheet = (weighIn) => setSheetProps({ isOpen: true, weighIn });

  return (
    <ScreenFrame>
      <ScreenHeader title="Weigh-ins" hasBackButton>
        <Button label="Add" aria-label="Add a weigh-in" icon="add" isCompact onPress={openSheet} />
      </ScreenHeader>
      <WeighInList onSelect={openSheet} />
      <WeighInSheet
        {...sheetProps}
        onClose={() => setSheetProps({ ...sheetProps, isOpen: false })}
      />
    </ScreenFrame>
  );
}
