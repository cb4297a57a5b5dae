export const adjustingChanges = {};
