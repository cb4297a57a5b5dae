export const conflictChanges = {};
