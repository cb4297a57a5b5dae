export const methodIcon = ({isCash}) => (isCash ? 'banknote' : 'credit-card');
