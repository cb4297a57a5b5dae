export const isDrawerOpen = ({history}) =>
  history.some(({type}) => type === 'drawer');
