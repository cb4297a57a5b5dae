/** How the settings say to round a bill, or null for not at all. */
export function roundingRule(setting) {
  const stepCents = setting('rounding.step');
  return stepCents === 'off'
    ? null
    : {
        stepCents,
        mode: setting('rounding.mode'),
        cashOnly: setting('rounding.cashOnly'),
      };
}
