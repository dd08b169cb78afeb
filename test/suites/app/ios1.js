import { describeShard } from './describeShard.js';

describeShard({ platform: 'ios', shardIndex: 0, shardCount: 2 });
