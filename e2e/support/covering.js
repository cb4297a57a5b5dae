export const NOTCH = {top: 47, bottom: 34};

/** Gives the page a phone's status bar and home bar. */
export async function addNotch(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets: NOTCH});
}

// Runs in the page. An element counts as far as the lists around it leave it in sight.
function findCovered({bars, toast}) {
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1);
  const overlap = (a, b) => ({
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
  });
  const hasArea = box => box.bottom - box.top > 1 && box.right - box.left > 1;
  function partInSight(element) {
    let box = element.getBoundingClientRect();
    for (let up = element.parentElement; up; up = up.parentElement) {
      const {overflowY} = getComputedStyle(up);
      // What scrolls under the home bar can be scrolled clear of it again.
      const frame = up.getBoundingClientRect().toJSON();
      if (overflowY === 'auto' && up.scrollHeight > up.clientHeight) {
        frame.bottom = Math.min(
          frame.bottom,
          innerHeight - (bars?.bottom ?? 0),
        );
      }
      box = overflowY === 'visible' ? box : overlap(box, frame);
      if (up === top) {
        break;
      }
    }
    return box;
  }
  const across = {left: 0, right: innerWidth};
  const covers = toast
    ? [toast.getBoundingClientRect()]
    : [
        {...across, top: 0, bottom: bars.top},
        {...across, top: innerHeight - bars.bottom, bottom: innerHeight},
      ];
  const parts = 'button, input, textarea, [role=status], [role=alert]';
  return [
    ...(top ?? document).querySelectorAll(toast ? parts : `${parts}, .text`),
  ]
    .filter(each => each.checkVisibility() && !toast?.contains(each))
    .filter(each => !each.closest('[aria-hidden=true]'))
    .filter(each =>
      covers.some(cover => hasArea(overlap(partInSight(each), cover))),
    )
    .map(each => each.ariaLabel ?? each.textContent);
}

/** The words and controls of the topmost layer that lie under the notch's bars. */
export const underTheBars = page => page.evaluate(findCovered, {bars: NOTCH});

/** The controls and warning strips of the topmost layer that lie under a toast. */
export const underToast = async toast =>
  toast.page().evaluate(findCovered, {toast: await toast.elementHandle()});
