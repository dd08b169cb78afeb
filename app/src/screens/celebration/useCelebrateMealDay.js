import {
  buildMealsAchievement,
  getMealDayNoticeId,
  isDayOfMealsComplete,
  listMealsAndExtras,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useStores } from '../../stores/AppContext.js';

/**
 * Returns `celebrateMealDay(date)`, to call after a check-off is saved. It opens the celebration if
 * that day is now complete and no phone of the account has celebrated it.
 */
export function useCelebrateMealDay() {
  const navigation = useNavigation();
  const { clockStore, recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();

  return async function celebrateMealDay(date) {
    const { records } = recordStore.getState();
    const meals = listMealsAndExtras(records.meal, date);
    const noticeId = getMealDayNoticeId(date);
    if (!isDayOfMealsComplete(meals) || records.notice[noticeId]) return;

    const achievement = buildMealsAchievement({
      date,
      today: clockStore.getState().today,
      meals,
      sessions: Object.values(records.session),
    });
    navigation.navigate('Celebration', { achievement });
    await dispatchOperation('dismissNotice', { noticeId, date });
  };
}
