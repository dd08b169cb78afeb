import { getWeekEnd, getWeekStart, listWeekStripDays } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useActivities } from '../../activities/useActivities.js';
import { WeekStripDay } from './WeekStripDay.jsx';

export function WeekStrip({ today, week, sessions }) {
  const navigation = useNavigation();
  const activities = useActivities(getWeekStart(today), getWeekEnd(today));

  return (
    <View style={styles.strip}>
      {listWeekStripDays({ week, sessions, today }).map((day) => (
        <WeekStripDay
          key={day.date}
          day={day}
          activities={activities.filter(({ date }) => date === day.date)}
          today={today}
          weekSessions={sessions}
          onPress={() => navigation.navigate('Calendar', { date: day.date })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
});
