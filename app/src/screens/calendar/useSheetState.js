import { useState } from 'react';

/**
 * State of a sheet that opens for a `value`, which it keeps while it closes. `sheetKey` changes on
 * each opening, so that a sheet keyed with it mounts again.
 */
export function useSheetState() {
  const [state, setState] = useState({ isOpen: false, value: null, sheetKey: 0 });

  return {
    ...state,
    openSheet: (value) => setState({ isOpen: true, value, sheetKey: state.sheetKey + 1 }),
    closeSheet: () => setState((currentState) => ({ ...currentState, isOpen: false })),
  };
}
