import { listWeekStripDays } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { WeekStripDay } from './WeekStripDay.jsx';

export function WeekStrip({ today, week, sessions }) {
  const navigation = useNavigation();

  return (
    <View style={styles.strip}>
      {listWeekStripDays({ week, sessions, today }).map((day) => (
        <WeekStripDay
          key={day.date}
          day={day}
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
