import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet, IconButton, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

export function RemoveRaceButton() {
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const [isConfirming, setIsConfirming] = useState(false);

  const [removeGoal] = useAsyncAction(async () => {
    setIsConfirming(false);
    const isSaved = await updateProfile({ raceGoal: null });
    if (!isSaved) return;
    navigation.goBack();
    showToast('Race goal removed');
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Remove race goal"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon="flag"
        color="danger"
        title="Remove this race goal?"
        message="Your plan stops building toward it. If you have already run it, your recovery and everything you logged stay."
        confirmLabel="Remove race"
        cancelLabel="Keep it"
        onConfirm={removeGoal}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
