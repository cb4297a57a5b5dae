/** A native app runs once, so it always owns the local store. */
export const soleInstance = {acquire: async () => true};
