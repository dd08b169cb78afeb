import { findContradictingWeighIn, formatHistoryDate, formatWeight } from '@kilomile/domain';
import { useState } from 'react';
import { useProfile } from '../../hooks/useRecords.js';
import { useRetainedValue } from '../../hooks/useRetainedValue.js';
import { useToday } from '../../hooks/useToday.js';
import { useNearbyWeighIns } from '../../stores/useProgress.js';

function describeJump(weightKg, { otherWeighIn, weightUnit, today }) {
  const formatKg = (valueKg) => formatWeight(valueKg, weightUnit);
  const changeKg = weightKg - otherWeighIn.weightKg;
  const difference = `${formatKg(Math.abs(changeKg))} ${changeKg > 0 ? 'more' : 'less'}`;
  const day =
    otherWeighIn.date === today ? 'today' : `on ${formatHistoryDate(otherWeighIn.date, today)}`;

  return {
    title: `Is ${formatKg(weightKg)} right?`,
    message: `That’s ${difference} than the ${formatKg(otherWeighIn.weightKg)} you logged ${day}.`,
    confirmLabel: `Yes, save ${formatKg(weightKg)}`,
  };
}

/**
 * Questions a weight on `date` that is far from the nearest weigh-in. `confirmWeight` resolves to
 * whether to go on, at once if there is no `weightKg`. Spread `jumpSheetProps` on a ConfirmSheet.
 */
export function useWeightJumpGuard(date) {
  const today = useToday();
  const { weightUnit } = useProfile();
  const nearbyWeighIns = useNearbyWeighIns(date);
  const [question, setQuestion] = useState(null);
  const texts = useRetainedValue(question?.texts);

  async function confirmWeight({ weightKg, previousDate }) {
    const otherWeighIn =
      weightKg && findContradictingWeighIn({ date, weightKg, previousDate }, nearbyWeighIns);
    if (!otherWeighIn) return true;
    return new Promise((resolve) => {
      setQuestion({ resolve, texts: describeJump(weightKg, { otherWeighIn, weightUnit, today }) });
    });
  }

  function answerQuestion(isConfirmed) {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  const jumpSheetProps = {
    ...texts,
    isOpen: question !== null,
    icon: 'help-circle',
    color: 'run',
    confirmVariant: 'primary',
    cancelLabel: 'Change it',
    onConfirm: () => answerQuestion(true),
    onClose: () => answerQuestion(false),
  };
  return { confirmWeight, jumpSheetProps, nearbyWeighIns };
}
