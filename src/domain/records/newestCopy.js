/** A record's place in history. One that was given back keeps its old place until it is changed. */
export const madeAtSeq = ({seq, data: {restored}}) =>
  restored?.asSeq === seq ? restored.fromSeq : seq;

/** The newest copy stands, in whatever order the devices return. */
export function keepNewestCopy(tx, {kind, data, seq = tx.source.seq + 1}) {
  const isOutdated =
    tx.get(kind, data.id) && seq <= madeAtSeq(tx.source.entry(kind, data.id));
  if (!isOutdated) {
    tx.put(kind, {...data, restored: {fromSeq: seq, asSeq: tx.source.seq + 1}});
  }
}
