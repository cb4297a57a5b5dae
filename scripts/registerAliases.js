// `node --import ./scripts/registerAliases.js file.js` lets plain Node load src/store.
import {register} from 'node:module';

register('./resolveSource.js', import.meta.url);
