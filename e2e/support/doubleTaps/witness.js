/**
 * Runs in the page and adds `window.witness`. That finds the buttons of the topmost layer, and
 * notes what is drawn, sent or stored while a tap's own events are handled. What the server or
 * a timer brings about meanwhile is thus never put down to the tap.
 */
export function installWitness() {
  const TAP_EVENT =
    /^(pointer(down|up)|touch(start|end)|mouse(down|up)|click)$/;
  let effects = new Set();
  let busy = 0;
  let drawings = 0;
  let tapped;

  const note = effect =>
    TAP_EVENT.test(window.event?.type) && effects.add(effect);

  // Without the shield, the guard alone has to hold, as it does on a phone.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('.tap-shield {display: none}');
  document.adoptedStyleSheets = [sheet];

  // A field that gains or loses the focus is drawn anew, which changes nothing.
  let focusedAt;
  for (const type of ['focus', 'blur']) {
    addEventListener(
      type,
      ({target}) => {
        focusedAt = target.matches?.('input, textarea') ? effects : focusedAt;
      },
      true,
    );
  }
  const isShield = ({target, addedNodes, removedNodes}) =>
    [target, ...addedNodes, ...removedNodes].some(
      node => node.className === 'tap-shield',
    );
  new MutationObserver(records => {
    if (
      records.some(
        each => !isShield(each) && each.attributeName !== 'data-pressed',
      )
    ) {
      drawings += 1;
      if (focusedAt !== effects) {
        note('drew');
      }
    }
  }).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });

  function waitFor(target, ...endings) {
    busy += 1;
    endings.forEach(type => target.addEventListener(type, () => (busy -= 1)));
  }
  const {open} = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, url, ...rest) {
    note('sent');
    if (!url.includes('/sync')) {
      waitFor(this, 'loadend');
    }
    return open.call(this, method, url, ...rest);
  };
  const {transaction} = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const started = transaction.apply(this, args);
    note('stored');
    waitFor(started, 'complete', 'abort');
    return started;
  };

  const nameOf = each => each?.ariaLabel ?? each?.innerText ?? '';
  // Buttons that differ only in a figure, a plain dish or a setting to reset count as one.
  const stem = words =>
    words
      .replace(/^\d$/, 'Digit')
      .replace(/Soup|Salad|Pasta|Steak|Dumplings|Tea\b|Wine/, 'Dish')
      .replace(/^(Reset|No effect until) .*/, '$1')
      .replace(/, (Free|Occupied|Billing)/, ' $1')
      .split(/[,:·\n]/)[0]
      .replace(/[$\d.()]+/g, '#')
      .trim();
  const allShown = (scope, selector) =>
    [...scope.querySelectorAll(selector)].filter(each =>
      each.checkVisibility(),
    );

  function look() {
    const dialog = allShown(document, '[aria-modal]').at(-1);
    const screen = stem(nameOf(allShown(document, 'h1')[0]));
    const place = dialog ? `${screen} › ${stem(nameOf(dialog))}` : screen;
    const buttons = new Map();
    for (const each of allShown(dialog ?? document, 'button:enabled')) {
      // The rail is the same on every screen.
      const isRepeat =
        screen !== 'Floor' && each.closest('[aria-label=Screens]');
      // A picker's options count as one too, but for those that lead to Manage's sections.
      const isOption = each.role === 'radio' && !place.endsWith('Section');
      const name = isOption ? 'an option' : stem(nameOf(each));
      const key = name ? `${place} › ${name}` : `${screen} › backdrop`;
      if (!isRepeat && !each.closest('[inert]') && !buttons.has(key)) {
        buttons.set(key, each);
      }
    }
    return {screen, buttons};
  }

  const buttonAt = ({x, y}) =>
    document.elementFromPoint(x, y)?.closest('button');

  window.witness = {
    /** Waits for what a tap has started, and says what is in sight then. */
    async settle() {
      let before;
      do {
        before = drawings;
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => setTimeout(resolve));
      } while (busy > 0 || drawings !== before);
      effects = new Set();
      const {screen, buttons} = look();
      return {screen, keys: [...buttons.keys()]};
    },

    /** A point at which the button can be tapped. A backdrop is free only at its edge. */
    aim(key) {
      tapped = look().buttons.get(key);
      if (!tapped) {
        return null;
      }
      tapped.scrollIntoView({block: 'nearest', inline: 'nearest'});
      const {x, y, width, height, right} = tapped.getBoundingClientRect();
      return [
        {x: x + width / 2, y: y + height / 2},
        {x: right - 10, y: y + 10},
      ].find(point => buttonAt(point) === tapped);
    },

    findsSameButton: point => buttonAt(point) === tapped,
    effects: () => [...effects],
  };
}
