import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useSyncStore } from '../../stores/AppContext.js';

const TABS_ROUTE = { name: 'Tabs' };
const TARGETS_ROUTE = { name: 'Targets', params: { isFirstVisit: true } };

/**
 * Leaves the intake as soon as there is a profile: for Targets after the returned
 * `createProfile(answers, laterRoutes)`, with the optional `laterRoutes` above it, and for Today if
 * the profile arrives from another phone.
 */
export function useIntakeExit() {
  const navigation = useNavigation();
  const dispatchOperation = useDispatchOperation();
  const saveLocalValues = useSyncStore((state) => state.saveLocalValues);
  const date = useToday();
  const isFocused = useIsFocused();
  const hasProfile = useProfile() !== undefined;
  const exitRoutesRef = useRef([]);

  const leaveIntake = useEffectEvent(() => {
    const routes = [TABS_ROUTE, ...exitRoutesRef.current];
    navigation.reset({ index: routes.length - 1, routes });
    saveLocalValues({ intakeDraft: null });
  });

  useEffect(() => {
    if (hasProfile && isFocused) leaveIntake();
  }, [hasProfile, isFocused]);

  return function createProfile(changes, laterRoutes = []) {
    exitRoutesRef.current = [TARGETS_ROUTE, ...laterRoutes];
    return dispatchOperation('createProfile', { date, changes });
  };
}
