import { findLinkedSession, isWidgetLink } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices, useStores } from '../stores/AppContext.js';
import { useOpenSession } from './useOpenSession.js';

/** Returns `openWidgetLink(url)`, which shows the open run, else the link's session, else Today. */
export function useOpenWidgetLink() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { recordStore, recordingStore } = useStores();
  const openSession = useOpenSession();

  return function openWidgetLink(url) {
    const { records } = recordStore.getState();
    const session = findLinkedSession(url, {
      records,
      now: clock.getNow(),
      today: clock.getToday(),
    });

    if (recordingStore.getState().openRun) navigation.navigate('Recording');
    else if (session) openSession(session);
    else navigation.popTo('Tabs', { screen: 'Today' });
  };
}

/** Follows a tap on the widget or the live activity, also one that launched the app. Mount it once. */
export function useWidgetLinks() {
  const { device } = useServices();
  const openWidgetLink = useOpenWidgetLink();
  const handleLink = useEffectEvent((url) => {
    if (isWidgetLink(url)) openWidgetLink(url);
  });

  useEffect(() => device.subscribeToLinks((url) => handleLink(url)), [device]);
}
