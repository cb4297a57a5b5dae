export const navigationText = {
  rail: 'Screens',
  withCount: (title, count) => `${title} (${count})`,
  closeDrawer: 'Close navigation',
  lock: name => `Lock the till (${name})`,
  version: version => `v${version}`,
  downloading: 'Getting your outlet ready…',
  openAsManager: screen => `Open ${screen}`,
  forManagers: 'This screen is for managers',
  askManager: 'A manager can let you in with their PIN.',
  enterPin: "Enter a manager's PIN",
};

export const troubleText = {
  otherTab: {
    title: 'The till is open in another tab',
    message: 'Carry on there, or close that tab and try again here.',
  },
  storeFailed: {
    title: "This device's storage cannot be opened",
    message:
      'The till needs it to keep sales safe. Free some space, or leave private browsing, then try again.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Your orders and payments are saved on this device.',
  },
  notLoaded: {
    title: 'This screen could not be loaded',
    message: 'Check the connection to the server, then try again.',
  },
};
