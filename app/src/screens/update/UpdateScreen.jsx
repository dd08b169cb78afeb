import { formatCount } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { getBuildSettings } from '../../buildSettings.js';
import { Button, ListCard, ListRow, Row } from '../../components/index.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useRecordStore } from '../../stores/AppContext.js';
import { Medal } from '../celebration/components/Medal.jsx';
import { MedalLayout } from '../celebration/components/MedalLayout.jsx';

function describeQueue(pendingCount) {
  if (pendingCount === 0) return 'What you log syncs after the update';
  return `${formatCount(pendingCount, 'change')} will sync after the update`;
}

/** Shown when the server answers `upgrade_required`. A downloaded account stays usable offline. */
export function UpdateScreen() {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const hasDownloaded = useRecordStore((state) => state.localValues.hasDownloaded);
  const pendingCount = useRecordStore((state) => state.pendingOperations.length);

  const openStore = () => openUrl(getBuildSettings().storeUrls[Platform.OS]);
  const openSupport = () =>
    navigation.navigate('Support', { screenName: 'Update', errorCode: 'upgrade_required' });

  const footer = (
    <>
      <Button label="Update now" icon="download" onPress={openStore} />
      <Row justify="center" isWrapping>
        {navigation.canGoBack() && (
          <Button label="Not now" variant="text" isCompact onPress={navigation.goBack} />
        )}
        <Button label="Contact support" variant="text" isCompact onPress={openSupport} />
      </Row>
    </>
  );

  return (
    <MedalLayout
      gradient="hero"
      medal={<Medal icon="arrow-up" gradient="hero" size={156} />}
      title="Update Kilomile"
      subtitle="This version can no longer reach your account. The update is free."
      footer={footer}
    >
      {hasDownloaded && (
        <ListCard>
          <ListRow
            icon="shield-checkmark"
            color="success"
            title="Nothing is lost"
            subtitle={describeQueue(pendingCount)}
          />
          <ListRow
            icon="barbell"
            color="lift"
            title="You can keep training"
            subtitle="New plans wait until you update"
          />
        </ListCard>
      )}
    </MedalLayout>
  );
}
