/* global print */
import './olderHermes.js';
import {sampleWork} from './sampleWork.js';

print(JSON.stringify(sampleWork()));
