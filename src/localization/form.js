export const formText = {
  show: 'Show what is typed',
  hide: 'Hide what is typed',
  confirmDiscard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    action: 'Discard',
  },
};
