import { StyleSheet, View } from 'react-native';
import { AppText, EmptyState, Row, Skeleton } from '../../../components/index.js';
import { useModelConsent } from '../hooks/useModelConsent.js';
import { ConsentNote } from './ConsentNote.jsx';
import { PulsingDot } from './PulsingDot.jsx';

const EMPTY_STATES_BY_SUBJECT = {
  plate: {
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
    analyzed: {
      illustration: 'search',
      title: 'No food found, add manually',
      message: 'Or try again from above, in good light.',
    },
  },
  label: {
    start: {
      illustration: 'camera',
      title: 'Find the nutrition table',
      message:
        'Hold the pack flat and fill the frame with it. You’ll check the figures before they’re saved.',
    },
    cameraDenied: {
      illustration: 'camera',
      title: 'Camera access is off',
      message:
        'Kilomile needs the camera to read the label. Allow it in Settings, or type the figures yourself.',
    },
    analyzed: {
      illustration: 'search',
      title: 'No label found, add manually',
      message: 'Or try again closer, in good light.',
    },
  },
};

/** Explains each `stage` of `usePhotoAnalysis` that has nothing to review. */
export function PhotoStatus({ subject, stage }) {
  const { hasConsented } = useModelConsent();

  if (stage === 'analyzing') {
    return (
      <>
        <Row justify="center">
          <PulsingDot color="assistant" />
          <AppText aria-live="polite" variant="bodyStrong">
            {`Looking at your ${subject}…`}
          </AppText>
        </Row>
        <Skeleton />
        <Skeleton rowCount={3} />
      </>
    );
  }

  return (
    <View style={styles.centered}>
      {hasConsented ? <EmptyState {...EMPTY_STATES_BY_SUBJECT[subject][stage]} /> : <ConsentNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
