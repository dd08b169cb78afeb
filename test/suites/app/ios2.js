import { describeShard } from './describeShard.js';

describeShard({ platform: 'ios', shardIndex: 1, shardCount: 2 });
