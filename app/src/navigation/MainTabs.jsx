import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSharedValue } from 'react-native-reanimated';
import { FloatingButtonContext } from '../components/index.js';
import { CalendarScreen } from '../screens/calendar/CalendarScreen.jsx';
import { NutritionScreen } from '../screens/nutrition/NutritionScreen.jsx';
import { ProfileScreen } from '../screens/profile/ProfileScreen.jsx';
import { RunScreen } from '../screens/run/RunScreen.jsx';
import { TodayScreen } from '../screens/today/TodayScreen.jsx';
import { WorkoutScreen } from '../screens/workout/WorkoutScreen.jsx';
import { AccountEffects } from './AccountEffects.jsx';
import { TabDock } from './TabDock.jsx';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const buttonHiddenFraction = useSharedValue(0);

  return (
    <FloatingButtonContext value={buttonHiddenFraction}>
      <Tabs.Navigator
        tabBar={(props) => <TabDock {...props} />}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Workout" component={WorkoutScreen} />
        <Tabs.Screen name="Run" component={RunScreen} />
        <Tabs.Screen name="Nutrition" component={NutritionScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
      <AccountEffects />
    </FloatingButtonContext>
  );
}
