import ImageData from '@canvas/image-data/index.js';
import structuredClone from '@ungap/structured-clone';

// The receipt encoder counts on both, and Hermes has neither.
globalThis.ImageData ??= ImageData;
globalThis.structuredClone ??= structuredClone;
