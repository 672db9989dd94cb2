import { applyOdometerEdit } from '../../src/domain/odometerEntry';

it.each([
  ['4,500', '4,5000', '45000'],
  ['45,000', '45,00', '4500'],
  ['45.000', '452.000', '452000'],
  ['45\u202f000', '45\u202f00', '4500'],
  ['1,000', ',000', '000'],
])('drops the separator when %j becomes %j', (previous, edited, expected) => {
  expect(applyOdometerEdit(previous, edited)).toBe(expected);
});

it.each([
  ['45,000', '45,000.'],
  ['45,000.', '45,000.5'],
  ['45.000', '45000.5'],
  ['', '45 000'],
])('keeps the text when %j becomes %j', (previous, edited) => {
  expect(applyOdometerEdit(previous, edited)).toBe(edited);
});
