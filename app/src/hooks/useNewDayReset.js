import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useToday } from './useToday.js';

/**
 * Returns the `scrollRef` of a tab's `Screen`. On a new day it scrolls to the top and clears the
 * route's `date` parameter. The tab stays mounted, so an open sheet keeps its input.
 */
export function useNewDayReset() {
  const navigation = useNavigation();
  const today = useToday();
  const previousDateRef = useRef(today);
  const scrollRef = useRef(null);

  useEffect(() => {
    if (previousDateRef.current === today) return;
    previousDateRef.current = today;
    navigation.setParams({ date: undefined });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [navigation, today]);

  return scrollRef;
}
