import { isWidgetLink, parseReminderId } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useCheckInWeek } from '../../hooks/usePlan.js';
import { useOpenWidgetLink } from '../../hooks/useWidgetLinks.js';
import { useServices, useStores } from '../../stores/AppContext.js';

/** Opens what a pressed reminder is about, or Today if that no longer exists. */
export function useReminderPresses() {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const { recordStore } = useStores();
  const openSession = useOpenSession();
  const openWidgetLink = useOpenWidgetLink();
  const { week: checkInWeek } = useCheckInWeek();

  const openReminder = useEffectEvent((id) => {
    const { kind, subjectId } = parseReminderId(id);
    const session = recordStore.getState().records.session[subjectId];

    // Android's ongoing notification has its link as its id.
    if (isWidgetLink(id)) openWidgetLink(id);
    else if (kind === 'checkIn' && subjectId === checkInWeek?.id)
      navigation.navigate('CheckIn', { weekId: subjectId });
    else if (session) openSession(session);
    else navigation.popTo('Tabs', { screen: 'Today' });
  });

  useEffect(() => reminders.subscribeToPresses((id) => openReminder(id)), [reminders]);
}
