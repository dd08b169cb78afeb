import { memo } from 'react';
import { AppText } from '../../../components/index.js';
import { TableButton } from './TableButton.jsx';
import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles.js';
import { APPEARANCES_BY_SET_TYPE } from './setTypeAppearance.js';

/** The number or letter of a set, which opens its options. */
export const SetMarker = memo(function SetMarker({ name, number, setType, onPress }) {
  const { letter, color } = APPEARANCES_BY_SET_TYPE[setType];

  return (
    <TableButton
      aria-label={`${name} options${setType === 'failed' ? ', failed' : ''}`}
      onPress={onPress}
      style={setTableStyles.number}
    >
      <AppText
        variant="bodyStrong"
        color={letter ? color : 'text'}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      >
        {letter ?? number}
      </AppText>
    </TableButton>
  );
});
