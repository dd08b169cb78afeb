import {
  DAYS_PER_WEEK,
  addDays,
  formatWeekRange,
  getWeekState,
  isDraftSuperseded,
} from '@kilomile/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/index.js';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { CheckInForm } from './components/CheckInForm.jsx';

const UNAVAILABLE_TEXTS = {
  draft: {
    title: 'This week hasn’t started',
    message: 'Its check-in opens on its Monday.',
  },
  closed: {
    title: 'This check-in has closed',
    message: 'It stays open for three days after the week ends. Your plan carried on unchanged.',
  },
};

export function CheckInScreen({ navigation, route }) {
  const { weekId } = route.params;
  const today = useToday();
  const isFocused = useIsFocused();
  const week = useRecord('week', weekId);
  const checkIn = useRecord('checkIn', weekId);
  const [draft] = useLocalValue('checkInDraft');
  const isSubmitted = checkIn !== undefined;
  const isSuperseded = isSubmitted && isDraftSuperseded(draft, checkIn);

  // The record decides, so a lost response or another phone's check-in leads to the same screen.
  useEffect(() => {
    if (!isSubmitted || !isFocused) return;
    if (isSuperseded)
      showToast('You already checked in on another phone, so those answers count.', {
        icon: 'information-circle',
        color: 'lift',
      });
    navigation.replace('WeekChanges', { weekId: addDays(weekId, DAYS_PER_WEEK) });
  }, [isSubmitted, isSuperseded, isFocused, navigation, weekId]);

  const weekRange = formatWeekRange(weekId);
  const header = (
    <ScreenHeader
      hasBackButton
      overline={week ? `Week ${week.index} · ${weekRange}` : weekRange}
      title="Weekly check-in"
    />
  );
  if (isSubmitted) return <Screen header={header} />;

  const unavailableText = UNAVAILABLE_TEXTS[week ? getWeekState(week, today) : 'closed'];
  if (!unavailableText) return <CheckInForm key={weekId} week={week} header={header} />;

  return (
    <Screen header={header}>
      <Card>
        <EmptyState illustration="plan" {...unavailableText}>
          <Button
            label="Back to Today"
            onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      </Card>
    </Screen>
  );
}
