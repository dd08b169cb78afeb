import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';
import { useModelConsent } from '../hooks/useModelConsent.js';

/** The buttons of each `stage` of `usePhotoAnalysis` that has nothing to review. */
export function PhotoActions({ stage, onPickPhoto, onAddManually }) {
  const { device } = useServices();
  const { hasConsented, giveConsent } = useModelConsent();
  const takePhoto = () => onPickPhoto('camera');
  const choosePhoto = () => onPickPhoto('library');
  const manualButton = (
    <Button label="Add manually" variant="text" isCompact onPress={onAddManually} />
  );

  if (!hasConsented) {
    return (
      <>
        <Button label="Agree and continue" onPress={giveConsent} />
        {manualButton}
      </>
    );
  }
  if (stage === 'analyzing') return manualButton;
  if (stage === 'start') {
    return (
      <>
        <Button label="Take a photo" icon="camera" onPress={takePhoto} />
        <Button
          label="Choose from library"
          icon="images-outline"
          variant="secondary"
          onPress={choosePhoto}
        />
        {manualButton}
      </>
    );
  }

  const sourceButtons = (
    <Row>
      <Button
        label="Camera"
        icon="camera-outline"
        variant="secondary"
        onPress={takePhoto}
        style={styles.half}
      />
      <Button
        label="Library"
        icon="images-outline"
        variant="secondary"
        onPress={choosePhoto}
        style={styles.half}
      />
    </Row>
  );
  if (stage === 'analyzed') {
    return (
      <>
        <Button label="Add manually" onPress={onAddManually} />
        {sourceButtons}
      </>
    );
  }
  return (
    <>
      <Button label="Open Settings" icon="settings-outline" onPress={device.openSettings} />
      {sourceButtons}
      {manualButton}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
