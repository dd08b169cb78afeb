import { randomUUID } from 'node:crypto';
import { createApi } from '@kilomile/app/src/services/api.js';
import { createFakeHealth } from '@kilomile/dev/app/fakes/fakeHealth.js';
import { createFakeBilling } from './fakes/fakeBilling.js';
import { createFakeCamera } from './fakes/fakeCamera.js';
import { createFakeClock } from './fakes/fakeClock.js';
import { createFakeDatabase } from './fakes/fakeDatabase.js';
import { createFakeLocation } from './fakes/fakeLocation.js';
import { createFakeNetwork } from './fakes/fakeNetwork.js';
import { createFakeRecorder } from './fakes/fakeRecorder.js';
import { createFakeReminders } from './fakes/fakeReminders.js';
import { createFakeSecureStore } from './fakes/fakeSecureStore.js';
import { createFakeShareService } from './fakes/fakeShareService.js';
import { createFakeSpeech } from './fakes/fakeSpeech.js';
import { createFakeHomeWidget, createFakeLiveActivity } from './fakes/fakeWidgets.js';
import { createListenerSet } from './fakes/listenerSet.js';
import { createMemoryServer } from './memoryServer.js';

/** Returns fake `services` for the App, and the in-memory `server` that their API calls. */
export function createTestServices({ now }) {
  const clock = createFakeClock({ now });
  const network = createFakeNetwork();
  const server = createMemoryServer({ clock, network });
  const links = createListenerSet();

  const services = {
    api: createApi({ network, adapter: server.handleRequest }),
    billing: createFakeBilling({ server, clock }),
    camera: createFakeCamera(),
    clock,
    database: createFakeDatabase(),
    device: {
      createId: randomUUID,
      getMeasurementSystem: () => 'metric',
      openSettings: jest.fn(),
      openUrl: jest.fn(),
      receiveLink: links.notifyListeners,
      subscribeToLinks: links.addListener,
    },
    haptics: { playPulse: jest.fn(), playVibration: jest.fn() },
    health: createFakeHealth(),
    homeWidget: createFakeHomeWidget(),
    liveActivity: createFakeLiveActivity(),
    location: createFakeLocation(),
    network,
    recorder: createFakeRecorder(),
    reminders: createFakeReminders(),
    secureStore: createFakeSecureStore(),
    shareService: createFakeShareService(),
    speech: createFakeSpeech(clock),
  };
  return { services, server };
}
