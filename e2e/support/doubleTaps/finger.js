const PAUSE_S = 60;

/**
 * Taps with times of its own: each first tap comes a minute after the last, and each second
 * tap exactly its gap after the first, however long the machine takes in between.
 */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  let firstAt = Date.now() / 1000;

  function tap({x, y, isByMouse}, timestamp) {
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints, timestamp});
    const mouse = type =>
      session.send('Input.dispatchMouseEvent', {
        ...{type, x, y, timestamp},
        button: 'left',
        clickCount: 1,
      });
    return Promise.all(
      isByMouse
        ? [mouse('mousePressed'), mouse('mouseReleased')]
        : [touch('touchStart', {x, y}), touch('touchEnd')],
    );
  }

  return {
    tap: point => tap(point, (firstAt += PAUSE_S)),
    tapAgain: (point, gapMs) => tap(point, firstAt + gapMs / 1000),
  };
}
