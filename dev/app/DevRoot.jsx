import { App } from '@kilomile/app/src/App.jsx';
import { ThemeProvider } from '@kilomile/app/src/theme/index.js';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { DevPanelFrame } from './DevPanelFrame.jsx';
import { devControls } from './devControls.js';
import { devServices, devStores } from './devServices.js';
import { useDevStore } from './devStore.js';
import { WidgetPreviews } from './widgets/WidgetPreviews.jsx';

const POLL_INTERVAL_MS = 1500;
const isPanelHidden = globalThis.location?.hash === '#no-panel';

function pollServerState() {
  devControls
    .updateServerState()
    .catch((error) => console.log(`Dev server unreachable: ${error.message}`));
}

export function DevRoot() {
  // The app starts once it has the server's clock offset.
  const isConnected = useDevStore((state) => state.isConnected);
  const isWidgetPreviewOpen = useDevStore((state) => state.isWidgetPreviewOpen);

  useEffect(() => {
    pollServerState();
    const intervalId = setInterval(pollServerState, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <View style={styles.root}>
      {isConnected && <App services={devServices} stores={devStores} />}
      <ThemeProvider>
        {isWidgetPreviewOpen && <WidgetPreviews />}
        {!isPanelHidden && <DevPanelFrame />}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
