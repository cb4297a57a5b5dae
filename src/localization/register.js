import {orderText} from './ordering.js';

export const registerText = {
  all: 'All',
  popular: 'Popular',
  soldOutPrompt: name => ({
    title: `Mark ${name} sold out?`,
    message: 'Nobody can order it until it is put back on sale.',
    action: 'Mark sold out',
  }),
  onSalePrompt: name => ({
    title: `${name} is sold out`,
    message: 'If the kitchen has it again, put it back on sale.',
    action: 'Put back on sale',
  }),
  sent: count => `${orderText.items(count)} sent to the kitchen`,
  unsentPrompt: (name, count) => ({
    title: `${name} has ${orderText.items(count)} not sent`,
    choices: [
      {value: 'send', label: 'Send to kitchen'},
      {value: 'keep', label: 'Keep for later'},
    ],
  }),
  removed: name => `${name} removed`,
  undo: 'Undo',
};
