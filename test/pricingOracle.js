import fc from 'fast-check';

// The pricing rules once more, in BigInt and sharing no code with the app, to check it against.

const WHOLE = 10000n;

const total = amounts => amounts.reduce((a, b) => a + b, 0n);
const halfUp = (num, den) => (2n * num + den) / (2n * den);
const points = pct => BigInt(pct.toFixed(2).replace('.', ''));
const percent = (amount, pct) => halfUp(amount * points(pct), WHOLE);

export function deal(amount, weights) {
  const whole = total(weights) || 1n;
  const shares = weights.map(weight => (amount * weight) / whole);
  const rests = weights.map(weight => (amount * weight) % whole);
  while (total(shares) < amount) {
    const next = rests.findIndex(rest => rests.every(other => other <= rest));
    shares[next] += 1n;
    rests[next] = -1n;
  }
  return shares;
}

function off(amount, {type, value = 0} = {}) {
  const asked = type === 'pct' ? percent(amount, value) : BigInt(value);
  return asked < amount ? asked : amount;
}

function grossOf({unitPriceCents, modifiers, qty}) {
  const deltas = modifiers.map(modifier => modifier.priceDeltaCents);
  const unit = total([unitPriceCents, ...deltas].map(BigInt));
  return unit > 0n ? unit * BigInt(qty) : 0n;
}

function taxesOf({taxes}, base) {
  const rates = taxes.map(tax => (tax.inclusive ? points(tax.ratePct) : 0n));
  const within = deal(base - halfUp(base * WHOLE, WHOLE + total(rates)), rates);
  return taxes.map((tax, at) => [
    tax,
    tax.inclusive ? within[at] : percent(base, tax.ratePct),
  ]);
}

export function rounded(amount, {stepCents = 1, mode = 'down'} = {}) {
  const step = BigInt(stepCents);
  const steps = {
    down: amount / step,
    up: (amount + step - 1n) / step,
    nearest: halfUp(amount, step),
  };
  return steps[mode] * step;
}

/** For each line that is not voided: `{gross, net, service, taxes: [[tax, amount]]}`. */
export function linesByTheBook(order) {
  const lines = order.lines.filter(line => !line.voided);
  const grosses = lines.map(grossOf);
  const left = grosses.map(
    (gross, at) => gross - off(gross, lines[at].discount),
  );
  const covered = left.map((cents, at) =>
    lines[at].skipsBillDiscount ? 0n : cents,
  );
  const nets = deal(off(total(covered), order.discount), covered).map(
    (discount, at) => left[at] - discount,
  );
  const services = deal(percent(total(nets), order.serviceChargePct), nets);
  return lines.map((line, at) => ({
    gross: grosses[at],
    net: nets[at],
    service: services[at],
    taxes: taxesOf(line, nets[at] + (order.serviceTaxed ? services[at] : 0n)),
  }));
}

export function priceByTheBook(order) {
  const lines = linesByTheBook(order);
  const grosses = lines.map(line => line.gross);
  const nets = lines.map(line => line.net);
  const service = total(lines.map(line => line.service));
  const taxes = new Map();
  lines
    .flatMap(line => line.taxes)
    .forEach(([tax, cents]) => taxes.set(tax, (taxes.get(tax) ?? 0n) + cents));
  const added = [...taxes].map(([tax, cents]) => (tax.inclusive ? 0n : cents));
  const exact = total([...nets, service, ...added]);
  return {
    subtotalCents: Number(total(grosses)),
    discountCents: Number(total(grosses) - total(nets)),
    serviceCents: Number(service),
    roundingCents: Number(rounded(exact, order.rounding) - exact),
    totalCents: Number(rounded(exact, order.rounding)),
    taxes: [...taxes].map(([tax, cents]) => ({
      ...tax,
      amountCents: Number(cents),
    })),
  };
}

const optional = value => fc.option(value, {nil: undefined, freq: 2});
const cents = fc.oneof(fc.nat(30), fc.nat(5000), fc.nat(99_999_999));
const pct = fc.nat(10000).map(basisPoints => basisPoints / 100);
const discount = optional(
  fc.oneof(
    pct.map(value => ({type: 'pct', value})),
    cents.map(value => ({type: 'amount', value})),
  ),
);

const lineWith = taxes =>
  fc.record({
    id: fc.uuid(),
    unitPriceCents: cents,
    qty: fc.oneof(
      fc.integer({min: 1, max: 5}),
      fc.integer({min: 1, max: 9999}),
    ),
    modifiers: fc.array(
      fc.record({priceDeltaCents: fc.integer({min: -500, max: 500})}),
      {maxLength: 3},
    ),
    voided: fc.nat(7).map(roll => roll === 7),
    taxes: fc.shuffledSubarray(taxes),
    skipsBillDiscount: fc.nat(7).map(roll => roll === 7),
    discount,
  });

export const anyOrder = fc
  .array(fc.record({ratePct: pct, inclusive: fc.boolean()}), {maxLength: 4})
  .map(taxes =>
    taxes.map((tax, at) => ({taxId: `t${at}`, name: 'Tax', ...tax})),
  )
  .chain(taxes =>
    fc.record({
      lines: fc.array(lineWith(taxes)),
      discount,
      serviceChargePct: pct,
      serviceTaxed: fc.boolean(),
      rounding: optional(
        fc.record({
          stepCents: fc.constantFrom(5, 10, 25, 1000),
          mode: fc.constantFrom('nearest', 'up', 'down'),
        }),
      ),
    }),
  );
