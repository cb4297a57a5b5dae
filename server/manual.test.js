import {readFileSync} from 'node:fs';
import {HANDLERS} from '../src/domain/engine/registry.js';
import {describeVariables} from './config.js';
import {listRoutes} from './testing/requests.js';
import {describeServer} from './testing/testApp.js';

const readPage = name =>
  readFileSync(new URL(`../docs/${name}.md`, import.meta.url), 'utf8');
const missingFrom = (name, terms) =>
  terms.filter(term => !readPage(name).includes(`\`${term}\``));

const EXAMPLE = /^```http\n(\S+) ?(\S*)\n(.*?)```/gms;
const orAnyText = (_key, value) => (value === '…' ? expect.any(String) : value);

/** Each request, with the answer that is shown after it or else a plain 200. */
function readExamples() {
  const examples = [];
  for (const [, first, url, body] of readPage('api').matchAll(EXAMPLE)) {
    const data = body ? JSON.parse(body, orAnyText) : undefined;
    if (url) {
      examples.push({
        request: {method: first, url, data},
        answer: {status: 200},
      });
    } else {
      examples.at(-1).answer = {status: Number(first), data};
    }
  }
  return examples;
}

describeServer('the API page', server => {
  test('has examples that run', async () => {
    let token;
    const examples = readExamples();
    expect(examples.length).toBeGreaterThan(10);
    for (const {request, answer} of examples) {
      const headers = {Authorization: `Bearer ${token}`};
      const {status, data} = await server.client({...request, headers});
      expect({status, data}).toMatchObject(answer);
      token ??= data.token;
    }
  });

  test('names every route', () => {
    expect(
      missingFrom(
        'api',
        listRoutes(server).map(({name}) => name),
      ),
    ).toEqual([]);
  });
});

test('the API page names every change type', () => {
  expect(missingFrom('api', [...HANDLERS.keys()])).toEqual([]);
});

test('the hosting page names every variable', () => {
  expect(
    missingFrom('hosting', describeVariables().match(/(?<=^ {2})\w+/gm)),
  ).toEqual([]);
});
