const wireRecord = ({kind, id, seq, json}) =>
  `{"kind":${JSON.stringify(kind)},"id":${JSON.stringify(id)},"seq":${seq},"data":${json}}`;

/** Answers `{records, ...rest}`, splicing in each row's stored JSON as it is. */
export function sendRecords(reply, {rows, ...rest}) {
  const members = [
    `"records":[${rows.map(wireRecord).join(',')}]`,
    JSON.stringify(rest).slice(1, -1),
  ];
  return reply
    .type('application/json; charset=utf-8')
    .send(`{${members.filter(Boolean).join(',')}}`);
}
