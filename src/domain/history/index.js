export * from './access.js';
export * from './filter.js';
export * from './list.js';
export * from './searchKeys.js';
