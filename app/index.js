import { setDateRegion } from '@kilomile/domain';
import { registerRootComponent, requireNativeModule } from 'expo';
import { App } from './src/App.jsx';
import { getBuildSettings } from './src/buildSettings.js';
import { createApi } from './src/services/api.js';
import { createBilling } from './src/services/billing.js';
import { camera } from './src/services/camera.js';
import { clock } from './src/services/clock.js';
import { database } from './src/services/database.js';
import { device } from './src/services/device.js';
import { filePicker } from './src/services/filePicker.js';
import { haptics } from './src/services/haptics.js';
// Without a file name, Metro takes this platform's index, so a bundle holds only its own library.
import { health } from './src/services/health';
import { location } from './src/services/location.js';
import { network } from './src/services/network.js';
import { recorder } from './src/services/recorder.js';
import { reminders } from './src/services/reminders.js';
import { secureStore } from './src/services/secureStore.js';
import { shareService } from './src/services/shareService.js';
import { speech } from './src/services/speech.js';
import { homeWidget, liveActivity } from './src/services/widgets';
import { createStores } from './src/stores/createStores.js';

setDateRegion(device.getRegionCode());

const services = {
  api: createApi({
    baseUrl: getBuildSettings().apiUrl,
    network,
    regionCode: device.getRegionCode(),
  }),
  billing: createBilling(requireNativeModule('StoreBilling')),
  camera,
  clock,
  database,
  device,
  filePicker,
  haptics,
  health,
  homeWidget,
  liveActivity,
  location,
  network,
  recorder,
  reminders,
  secureStore,
  shareService,
  speech,
};

// Android mounts the root again for each new activity, while JavaScript keeps running. A second set
// of stores would share the SQLite connection with the first, whose sync retries go on.
const stores = createStores(services);

registerRootComponent(() => <App services={services} stores={stores} />);
