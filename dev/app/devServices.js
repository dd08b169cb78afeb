import { createApi } from '@kilomile/app/src/services/api.js';
import { database } from '@kilomile/app/src/services/database.js';
import { device } from '@kilomile/app/src/services/device.js';
import { createStores } from '@kilomile/app/src/stores/createStores.js';
import { getRunStatus, getStepPace } from '@kilomile/domain';
import { Platform } from 'react-native';
import { API_URL } from './devApi.js';
import { createFakeBilling } from './fakes/fakeBilling.js';
import { createFakeCamera } from './fakes/fakeCamera.js';
import { createFakeClock } from './fakes/fakeClock.js';
import { createFakeFilePicker } from './fakes/fakeFilePicker.js';
import { createFakeHealth } from './fakes/fakeHealth.js';
import { createFakeLocation } from './fakes/fakeLocation.js';
import { createFakeNetwork, sendUnlessOffline } from './fakes/fakeNetwork.js';
import { createFakeRecorder } from './fakes/fakeRecorder.js';
import { createFakeReminders } from './fakes/fakeReminders.js';
import { createFakeSecureStore } from './fakes/fakeSecureStore.js';
import { createFakeShareService } from './fakes/fakeShareService.js';
import { createFakeSpeech } from './fakes/fakeSpeech.js';
import {
  createFakeHomeWidget,
  createFakeLiveActivity,
  subscribeToFakeLinks,
} from './fakes/fakeWidgets.js';

const MEASUREMENT_SYSTEMS = { 'en-US': 'us', 'en-GB': 'uk' };

const clock = createFakeClock();

function getTargetPace(nowMs) {
  const { openRun, status } = devStores.recordingStore.getState();
  if (!openRun?.session) return null;
  // Without the track, this finds the timed steps. The store's status knows those that go by distance.
  const timedStatus = getRunStatus({ openRun, points: [] }, { nowMs });
  const { stepIndex } = timedStatus.step?.remainingKm ? status : timedStatus;
  const step = openRun.session.runTarget.steps[stepIndex];
  return step && getStepPace(openRun.thresholdPaceSecPerKm, step);
}

function createBrowserServices() {
  return {
    camera: createFakeCamera(),
    // A browser reports a language, but no measurement system.
    device: {
      ...device,
      getMeasurementSystem: () => MEASUREMENT_SYSTEMS[navigator.language],
      subscribeToLinks: subscribeToFakeLinks,
    },
    filePicker: createFakeFilePicker(),
    haptics: { playPulse: async () => {}, playVibration() {} },
    health: createFakeHealth(),
    homeWidget: createFakeHomeWidget(),
    liveActivity: createFakeLiveActivity(),
    location: createFakeLocation({ clock, getTargetPace }),
    recorder: createFakeRecorder(),
    reminders: createFakeReminders(),
    secureStore: createFakeSecureStore(),
    shareService: createFakeShareService(),
    speech: createFakeSpeech(),
  };
}

const network = createFakeNetwork();
// Some of a phone's libraries throw when a browser imports them.
const platformServices =
  Platform.OS === 'web' ? createBrowserServices() : require('./phoneServices.js');

export const devServices = {
  api: createApi({
    baseUrl: API_URL,
    network,
    regionCode: device.getRegionCode(),
    adapter: sendUnlessOffline,
  }),
  billing: createFakeBilling(platformServices.secureStore),
  clock,
  database,
  device,
  network,
  ...platformServices,
};

export const devStores = createStores(devServices);
