import { describeShard } from './describeShard.js';

describeShard({ platform: 'android' });
