import { fitRemainingMeals, isMealEatenOrSkipped } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo, useMemo, useState } from 'react';
import { ListCard, ListRow, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperations } from '../../../hooks/useDispatchOperations.js';
import { FitSheet } from './FitSheet.jsx';

function createResizeOperation({ meal, items }) {
  return { op: 'resizeMealItems', payload: { meal, items } };
}

function listFits({ meals, extras, targets }) {
  const mealsAndExtras = [...meals, extras];
  if (!mealsAndExtras.some(isMealEatenOrSkipped)) return [];
  return fitRemainingMeals({ meals: mealsAndExtras, targets });
}

/** Shown once what was eaten or skipped has taken today's `day` away from its target. */
export const FitOffer = memo(function FitOffer({ day }) {
  const dispatchOperations = useDispatchOperations();
  const fits = useMemo(() => listFits(day), [day]);
  const [proposal, setProposal] = useState(null);

  const [applyFits] = useAsyncAction(async () => {
    // The button of a closing sheet can still be tapped.
    if (!proposal) return;
    setProposal(null);
    if (!(await dispatchOperations(proposal.fits.map(createResizeOperation)))) return;
    const undoFits = () =>
      dispatchOperations(
        proposal.fits.map(({ meal }) => createResizeOperation({ meal, items: meal.items })),
      );
    showToast('Portions updated', { action: { label: 'Undo', onPress: undoFits } });
  });

  return (
    <>
      {fits.length > 0 && (
        <ListCard>
          <ListRow
            icon="resize"
            color="success"
            title="Fit the rest of today"
            subtitle="Resize your next meals to what’s left"
            onPress={() => setProposal({ day, fits })}
          />
        </ListCard>
      )}
      <FitSheet proposal={proposal} onApply={applyFits} onClose={() => setProposal(null)} />
    </>
  );
}, isDeepEqual);
