import AxeBuilder from '@axe-core/playwright';

const LEAST_TOUCH_DP = 48;
const CONTROLS = [
  'a[href], button, input, select, textarea',
  '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]',
].join();

/** Its serious findings include a control with no name, and low contrast. */
async function axeFaults(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
    );
}

const smallControls = page =>
  page.locator(CONTROLS).evaluateAll(
    (controls, least) =>
      controls
        .filter(control => control.checkVisibility())
        .filter(control => !control.closest('[aria-hidden=true]'))
        .filter(each => Math.min(each.offsetWidth, each.offsetHeight) < least)
        .map(
          ({ariaLabel, textContent, offsetWidth, offsetHeight}) =>
            `too small: "${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}`,
        ),
    LEAST_TOUCH_DP,
  );

/** What on the page would hinder a screen reader, weak eyes or a thumb. */
export const accessibilityFaults = async page => [
  ...(await axeFaults(page)),
  ...(await smallControls(page)),
];
