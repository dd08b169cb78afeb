import { findCourseCorrection, pickAnswers } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Banner, Button, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { useProjection } from '../../../hooks/useProjection.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

/** Says why the athlete will not be ready for their race, and offers the smallest change that helps. */
export function ReadinessBanner({ problems, onDismiss }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const runWithPremium = usePremiumGate();
  const correction = useProjection(findCourseCorrection, { problems });

  const [applyCorrection, isApplying] = useAsyncAction(async () => {
    const previousAnswers = pickAnswers(profile, Object.keys(correction.changes));
    const isSaved = await updateProfile(correction.changes);
    const action = { label: 'Undo', onPress: () => updateProfile(previousAnswers) };
    if (isSaved) showToast('You’re back on track', { action });
  });

  const actionProps = correction
    ? { label: correction.label, onPress: () => runWithPremium(applyCorrection) }
    : { label: 'Review your race goal', onPress: () => navigation.navigate('RaceGoal') };
  if (correction === undefined) return null;

  return (
    <Banner
      icon="flag"
      color="run"
      title="Off track for your race"
      message={`${problems[0].cause} ${correction?.message ?? problems[0].advice}`}
      onDismiss={onDismiss}
    >
      <Button variant="secondary" isCompact isLoading={isApplying} {...actionProps} />
    </Banner>
  );
}
