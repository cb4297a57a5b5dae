// A browser's store is written with strict durability, so its counters need no copy.
export const counterCopy = {get: async () => null, set: async () => {}};
