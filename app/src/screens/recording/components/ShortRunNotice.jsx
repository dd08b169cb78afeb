import { getOpenRunTitle } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Screen, ScreenHeader } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecordingStore } from '../../../stores/AppContext.js';

/** Replaces the review of a run that is too short to log, as after a start by mistake. */
export function ShortRunNotice({ openRun }) {
  const navigation = useNavigation();
  const resumeRun = useRecordingStore((state) => state.resumeRun);
  const discardRun = useRecordingStore((state) => state.discardRun);

  const [discardAndLeave] = useAsyncAction(async () => {
    await discardRun();
    navigation.goBack();
  });

  const footer = (
    <>
      <Button label="Keep going" icon="play" variant="run" onPress={resumeRun} />
      <Button label="Discard" variant="secondary" onPress={discardAndLeave} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={getOpenRunTitle(openRun)} hasBackButton />}
      footer={footer}
      contentStyle={styles.content}
    >
      <EmptyState
        illustration="run"
        title="Too short to save"
        message="That was under a minute. Keep going, or discard it if you started by mistake."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
