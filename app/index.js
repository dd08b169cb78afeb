import { registerRootComponent, requireNativeModule } from 'expo';
import { App } from './src/App.jsx';
import { getBuildSettings } from './src/buildSettings.js';
import { createApi } from './src/services/api.js';
import { createBilling } from './src/services/billing.js';
import { camera } from './src/services/camera.js';
import { clock } from './src/services/clock.js';
import { database } from './src/services/database.js';
import { device } from './src/services/device.js';
import { haptics } from './src/services/haptics.js';
import { network } from './src/services/network.js';
import { recorder } from './src/services/recorder.js';
import { reminders } from './src/services/reminders.js';
import { secureStore } from './src/services/secureStore.js';
import { shareService } from './src/services/shareService.js';

const services = {
  api: createApi({ baseUrl: getBuildSettings().apiUrl, network }),
  billing: createBilling(requireNativeModule('StoreBilling')),
  camera,
  clock,
  database,
  device,
  haptics,
  network,
  recorder,
  reminders,
  secureStore,
  shareService,
};

registerRootComponent(() => <App services={services} />);
