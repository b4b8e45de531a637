import { normalizeTypedCode, parseQrPayload } from './artwork-code';

test.each([
  ['GX:ABC234', 'ABC234'],
  ['GX:ABCDEFGH2345', 'ABCDEFGH2345'],
  ['gx:abc234\n', 'ABC234'],
])('parses the payload %j', (payload, expectedCode) => {
  expect(parseQrPayload(payload)).toBe(expectedCode);
});

test.each([
  '',
  'ABC234',
  'GX:',
  'GX:ABC23',
  'GX:ABCDEFGH23456',
  'GX:../you',
  'https://example.com/GX:ABC234',
])('treats the payload %j as foreign', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});

test.each([
  [' abc 234 ', 'ABC234'],
  ['abc-2–34', 'ABC234'],
  ['gx : abc234', 'ABC234'],
  ['GXABC234', 'GXABC234'],
])('normalises the typed code %j to %s', (text, expectedCode) => {
  expect(normalizeTypedCode(text)).toBe(expectedCode);
});
