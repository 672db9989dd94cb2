import { sanitiseText } from '../../src/domain/text';

it('removes the characters that the server cannot store', () => {
  expect(sanitiseText('dent\u0000 \ud83d🚐')).toBe('dent 🚐');
});

it('unifies pasted line breaks', () => {
  expect(sanitiseText('one\r\ntwo\vthree')).toBe('one\ntwo\nthree');
});
