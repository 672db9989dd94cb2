import { hasDamageWord, toggleDamageWord } from '../../src/domain/damageWords';

it.each([
  ['', 'Dent', 'Dent'],
  ['Scratch ', 'Dent', 'Scratch, Dent'],
  ['Door is stiff.', 'Dent', 'Door is stiff. Dent'],
  ['Scratch, Dent', 'Dent', 'Scratch'],
  ['Scratch, Dent', 'Scratch', 'Dent'],
  ['Deep dent in the door', 'Dent', 'Deep in the door'],
  ['Rayure, Éclat', 'Éclat', 'Rayure'],
])('toggling in %j the word %j gives %j', (note, word, expectedNote) => {
  expect(toggleDamageWord(note, word, '')).toBe(expectedNote);
});

it.each([
  ['After an accident', 'Dent'],
  ['Pneu éclaté', 'Éclat'],
])('does not find inside %j the word %j', (note, word) => {
  expect(hasDamageWord(note, word, '')).toBe(false);
});

it('never removes a word from the known note', () => {
  expect(toggleDamageWord('Dent on top, Dent', 'Dent', 'Dent on top')).toBe(
    'Dent on top',
  );
});
