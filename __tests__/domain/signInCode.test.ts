import { parseCodeEntry } from '../../src/domain/signInCode';

it.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['ignores separators', '', ' 123-456\n', '123456'],
  [
    'takes the code from a pasted sentence',
    '',
    'Code: 123 456, valid for 10 minutes',
    '123456',
  ],
  ['replaces a partial code with a pasted one', '99', '99123 456', '123456'],
  ['restarts when a digit follows a full code', '999999', '9999991', '1'],
])('%s', (_name, previousCode, text, expectedCode) => {
  expect(parseCodeEntry(previousCode, text)).toBe(expectedCode);
});
