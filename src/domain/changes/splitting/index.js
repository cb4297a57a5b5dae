export const splittingChanges = {};
