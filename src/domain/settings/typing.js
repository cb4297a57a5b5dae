const WRITERS = {
  money: (cents, format) => format.typed(cents),
  percent: (value, format) => format.decimal(value),
  time: (time, format) => format.clock(time),
};

/** A setting's value as its field shows it. */
export const toTyped = ({type}, value, format) =>
  WRITERS[type]?.(value, format) ?? String(value);

/**
 * What was typed, as `{value}` for `checkSetting`, or `{error}`. That reads any
 * text by itself except an amount, which depends on the outlet's number format.
 */
export const fromTyped = ({type}, text, format) =>
  type === 'money'
    ? format.parseAmount(text, {allowNegative: true})
    : {value: text};
