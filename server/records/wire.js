import {Readable} from 'node:stream';

const wireRecord = ({kind, id, seq, json}) =>
  `{"kind":${JSON.stringify(kind)},"id":${JSON.stringify(id)},"seq":${seq},"data":${json}}`;

/** The body `{records, ...rest}`, with each row's stored JSON spliced in as it is. */
export function recordsBody({rows, ...rest}) {
  const members = [
    `"records":[${rows.map(wireRecord).join(',')}]`,
    JSON.stringify(rest).slice(1, -1),
  ];
  return Buffer.from(`{${members.filter(Boolean).join(',')}}`);
}

/** Routes return the body: sending it themselves would make Fastify watch the stream, which is slower. */
export function asJson(reply, body) {
  reply.type('application/json; charset=utf-8');
  return body;
}

export const answerWithRecords = (reply, answer) =>
  asJson(reply, recordsBody(answer));

async function* piecesOfBody(portions, rest) {
  let comma = '';
  yield '{"records":[';
  for await (const rows of portions) {
    yield comma + rows.map(wireRecord).join(',');
    comma = ',';
  }
  yield `],${JSON.stringify(await rest()).slice(1)}`;
}

/** The same body for rows that come in `portions`, each read once the last is on its way. */
export const answerWithPortions = (reply, portions, rest) =>
  asJson(
    reply,
    Readable.from(piecesOfBody(portions, rest), {objectMode: false}),
  );
