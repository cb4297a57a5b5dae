export const promptText = {
  needsManager: "Needs a manager's PIN",
  skip: 'Skip',
  pickOrType: 'Pick one above, or type your own.',
  fillIn: 'Fill this in to go on.',
};
