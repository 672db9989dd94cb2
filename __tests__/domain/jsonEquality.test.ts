import { isEqualJson } from '../../src/domain/jsonEquality';

it.each([
  ['key order', { x: 1, y: [{ z: null }] }, { y: [{ z: null }], x: 1 }],
  ['an undefined field', { x: 1, y: undefined }, { x: 1 }],
])('ignores %s', (_name, first, second) => {
  expect(isEqualJson(first, second)).toBe(true);
});

it.each([
  ['a nested value', { x: [{ y: 1 }] }, { x: [{ y: '1' }] }],
  ['an added field', {}, { x: null }],
  ['a removed item', [1, 2], [1]],
  ['item order', [1, 2], [2, 1]],
  ['an array and an object', [], {}],
  ['null and an object', null, {}],
])('distinguishes %s', (_name, first, second) => {
  expect(isEqualJson(first, second)).toBe(false);
});
