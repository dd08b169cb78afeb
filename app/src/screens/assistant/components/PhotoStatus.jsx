import { StyleSheet, View } from 'react-native';
import { AppText, EmptyState, Row, Skeleton } from '../../../components/index.js';
import { useModelConsent } from '../hooks/useModelConsent.js';
import { ConsentNote } from './ConsentNote.jsx';
import { PulsingDot } from './PulsingDot.jsx';

const EMPTY_STATES_BY_STAGE = {
  start: {
    illustration: 'camera',
    title: 'What’s on your plate?',
    message:
      'Shoot from above, with the whole plate in view. You’ll check the estimate before it’s saved.',
  },
  cameraDenied: {
    illustration: 'camera',
    title: 'Camera access is off',
    message:
      'Kilomile needs the camera to see your plate. Allow it in Settings, or add the foods yourself.',
  },
  libraryDenied: {
    illustration: 'camera',
    title: 'Photo access is off',
    message:
      'Kilomile reads only the meal photo that you choose. Allow it in Settings, or add the foods yourself.',
  },
  empty: {
    illustration: 'search',
    title: 'No food found, add manually',
    message: 'Or try again from above, in good light.',
  },
};

/** Explains each `stage` of `usePlateAnalysis` that has no items to review. */
export function PhotoStatus({ stage }) {
  const { hasConsented } = useModelConsent();

  if (stage === 'analyzing') {
    return (
      <>
        <Row justify="center">
          <PulsingDot color="assistant" />
          <AppText aria-live="polite" variant="bodyStrong">
            Looking at your plate…
          </AppText>
        </Row>
        <Skeleton />
        <Skeleton rowCount={3} />
      </>
    );
  }

  return (
    <View style={styles.centered}>
      {hasConsented ? <EmptyState {...EMPTY_STATES_BY_STAGE[stage]} /> : <ConsentNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
