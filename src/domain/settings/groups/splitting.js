import {choice, defineGroup, number, toggle} from '../define.js';

export const splitting = defineGroup('Splitting bills', [
  {
    key: 'split.byItem',
    label: 'Split by item',
    help: 'That mode in Split.',
    words: `split by item`,
    ...toggle(true),
  },
  {
    key: 'split.equal',
    label: 'Split equally',
    help: 'That mode in Split.',
    words: `split equally`,
    ...toggle(true),
  },
  {
    key: 'split.byAmount',
    label: 'Split by amount',
    help: 'That mode in Split; with all three off the button goes.',
    words: `split by amount`,
    ...toggle(true),
  },
  {
    key: 'split.firstMode',
    label: 'Split mode shown first',
    help: 'Split opens on it.',
    words: `split mode shown first`,
    ...choice('by item', ['by item', 'equal', 'by amount']),
    needs: ['split.byItem', 'split.equal', 'split.byAmount'],
  },
  {
    key: 'split.maxBills',
    label: 'Most bills in one split',
    help: 'The limit in every mode.',
    words: `most bills in one split`,
    ...number(20, {min: 2, max: 50}),
    needs: ['split.byItem', 'split.equal', 'split.byAmount'],
  },
  {
    key: 'split.remainder',
    label: 'Left-over cents',
    help: 'Rule S3.',
    words: `left-over cents`,
    ...choice('first bill', ['first bill', 'spread']),
    needs: ['split.equal'],
  },
  {
    key: 'split.printAll',
    label: 'Print each bill after a split',
    help: 'One pre-bill per child.',
    words: `print each bill after a split`,
    ...toggle(false),
    needs: ['split.byItem', 'split.equal', 'split.byAmount'],
  },
]);
