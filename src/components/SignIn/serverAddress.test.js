import {readServerAddress} from './serverAddress';

test.each([
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  [' 192,168,1,20 : 3000 ', 'http://192.168.1.20:3000'],
  ['HTTP://Till.Local:3000/', 'http://till.local:3000'],
  ['http//10.0.0.5', 'http://10.0.0.5'],
  ['backoffice:3000', 'http://backoffice:3000'],
  ['[fd00::1]:3000', 'http://[fd00::1]:3000'],
  ['192.168.1.20:443', 'https://192.168.1.20:443'],
  ['Till. Example. com', 'https://till.example.com'],
  ['203.0.113.9:3000', 'https://203.0.113.9:3000'],
  ['10.0.0.5.example.com', 'https://10.0.0.5.example.com'],
  ['https://example.com/Till/?from=mail#top', 'https://example.com/Till'],
])('%p means %p', (typed, url) => {
  expect(readServerAddress(typed)).toBe(url);
});

test.each([
  '',
  'http://',
  'ftp://example.com',
  'ana@example.com',
  'till:99999',
])('%p is not an address', typed =>
  expect(readServerAddress(typed)).toBeUndefined(),
);
