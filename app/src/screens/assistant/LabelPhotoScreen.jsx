import { Screen, ScreenHeader } from '../../components/index.js';
import { PhotoActions } from './components/PhotoActions.jsx';
import { PhotoPreview } from './components/PhotoPreview.jsx';
import { PhotoStatus } from './components/PhotoStatus.jsx';
import { usePhotoAnalysis } from './hooks/usePhotoAnalysis.js';

/** Reads a nutrition label, and returns to the CustomFood screen with it as the param `label`. */
export function LabelPhotoScreen({ navigation }) {
  const { stage, imageBase64, pickPhoto } = usePhotoAnalysis('/photo/label', ({ label }) => {
    if (label && navigation.isFocused()) navigation.popTo('CustomFood', { label }, { merge: true });
  });

  return (
    <Screen
      header={<ScreenHeader hasBackButton title="Label photo" />}
      footer={
        <PhotoActions stage={stage} onPickPhoto={pickPhoto} onAddManually={navigation.goBack} />
      }
    >
      {imageBase64 && <PhotoPreview subject="label" imageBase64={imageBase64} />}
      <PhotoStatus subject="label" stage={stage} />
    </Screen>
  );
}
