import { createResultOperation, findSimilarRunLog, getSeparateRunNoticeId } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { hideToast, showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useServices, useStores, useSyncStore } from '../../stores/AppContext.js';
import { useLoadRunAchievement } from '../../stores/recording/useLoadRunAchievement.js';
import { useChangeMatch } from './useChangeMatch.js';

/**
 * `saveRun(values)` logs or corrects `run`, or logs a new unplanned run if `run` is undefined, and
 * then calls `leaveScreen`. Spread `similarSheetProps` on a SimilarRunSheet.
 */
export function useSaveRunLog(run, { isCorrection, leaveScreen }) {
  const navigation = useNavigation();
  const { clock, device } = useServices();
  const { recordStore } = useStores();
  const loadDateRange = useSyncStore((state) => state.loadDateRange);
  const dispatchOperation = useDispatchOperation();
  const changeMatch = useChangeMatch();
  const loadRunAchievement = useLoadRunAchievement();
  // One id for the life of the form, so that saving twice cannot log two runs.
  const [id] = useState(() => run?.id ?? device.createId());
  const [question, setQuestion] = useState(null);
  const session = run?.runTarget ? run : null;
  const getRecords = () => recordStore.getState().records;

  async function saveValues(values) {
    const loggedAt = clock.getNow().toISOString();
    const { op, payload } = createResultOperation(values, { id, session, loggedAt });
    if (!(await dispatchOperation(op, payload))) return;

    const achievement = await loadRunAchievement({ session: run, runLog: getRecords().runLog[id] });
    leaveScreen();
    if (isCorrection) showToast('Changes saved');
    else navigation.navigate('Celebration', { achievement });
  }

  const [saveRun] = useAsyncAction(async (values) => {
    // A toast about a missing effort can still be visible.
    hideToast();
    if (isCorrection) return saveValues(values);

    await loadDateRange({ fromDate: values.date, toDate: values.date });
    const runLogs = Object.values(getRecords().runLog).filter((log) => log.id !== id);
    const similarLog = findSimilarRunLog(values, { session, runLogs });
    return similarLog ? setQuestion({ values, similarLog }) : saveValues(values);
  });

  const [keepBothRuns] = useAsyncAction(async () => {
    const { values } = question;
    const notice = { noticeId: getSeparateRunNoticeId(id), date: values.date };
    if (await dispatchOperation('dismissNotice', notice)) await saveValues(values);
  });

  const [mergeRuns] = useAsyncAction(async () => {
    const { values, similarLog } = question;
    const isSaved = await dispatchOperation('saveRunLog', {
      ...similarLog,
      effort: values.effort,
      note: values.note?.trim() || similarLog.note,
      session: getRecords().session[similarLog.id],
    });
    if (!isSaved) return;
    if (session && !(await changeMatch(getRecords().runLog[similarLog.id], session))) return;

    leaveScreen();
    showToast('Run updated');
  });

  const similarSheetProps = {
    runLog: question?.similarLog ?? null,
    onMerge: mergeRuns,
    onKeepBoth: keepBothRuns,
    onClose: () => setQuestion(null),
  };
  return { saveRun, similarSheetProps };
}
