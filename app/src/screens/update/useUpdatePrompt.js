import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSyncStore } from '../../stores/AppContext.js';

/** Opens the Update screen once after each start, when a background sync needs a newer app. */
export function useUpdatePrompt() {
  const navigation = useNavigation();
  const needsUpdate = useSyncStore((state) => state.syncError?.code === 'upgrade_required');
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!needsUpdate || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    navigation.navigate('Update');
  }, [needsUpdate, navigation]);
}
