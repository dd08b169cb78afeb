import { device } from '@kilomile/app/src/services/device.js';
import { setDateRegion } from '@kilomile/domain';
import { registerRootComponent } from 'expo';
import { DevRoot } from './app/DevRoot.jsx';

setDateRegion(device.getRegionCode());
registerRootComponent(DevRoot);
