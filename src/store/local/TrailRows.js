import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

// Pieces share a row up to this size: a sync rewrites little, and a day adds few keys.
const PAGE_CHARACTERS = 16_000;

export const NO_TRAIL = {mark: 'none', first: 1, last: 0};

const pageKey = number => `trail/${number}`;

/**
 * The device's copy of the outlet's audit trail, in pieces that the server sealed. It lies in the
 * pages `first` to `last`, each `{from, at, pieces}`, and ends at `mark`. A start reads none.
 */
export class TrailRows {
  constructor(rows) {
    this.rows = rows;
  }

  /** The trail with these pieces added, and the `pages` to write for that. */
  extended(trail, pieces) {
    let {mark, first, last} = trail;
    let page = this.lastPage?.mark === mark && this.lastPage;
    const pages = new Map();
    for (const {from, sealed, at, ...piece} of pieces) {
      mark = piece.mark;
      if (!from) {
        [first, page] = [last + 1, null];
      } else if (sealed) {
        if (!page || sumBy(page.pieces, 'length') > PAGE_CHARACTERS) {
          [last, page] = [last + 1, {from, pieces: []}];
        }
        page = {...page, mark, at, pieces: [...page.pieces, sealed]};
        pages.set(pageKey(last), page);
      }
    }
    return {trail: {mark, first, last}, pages: [...pages], lastPage: page};
  }

  read(first, last) {
    return this.rows.read(range(first, last + 1, 1).map(pageKey));
  }

  /** The number of the first page that is not older than `instant`. */
  async firstSince({first, last}, instant) {
    let number = first;
    while (number < last) {
      const [page] = await this.read(number, number);
      if (page?.at >= instant) {
        break;
      }
      number += 1;
    }
    return number;
  }

  async removeOutside({first, last}) {
    const keys = await this.rows.keysStartingWith(pageKey(''));
    await this.rows.remove(
      keys.filter(key => {
        const number = Number(key.split('/')[1]);
        return number < first || number > last;
      }),
    );
  }
}
