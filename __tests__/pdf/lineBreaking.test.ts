import fc from 'fast-check';

import { breakLines } from '../../src/pdf/layout/lineBreaking';
import { measureTextWidthPx } from '../../src/pdf/layout/textWidth';

const anyText = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });

describe('breakLines', () => {
  it('breaks at spaces', () => {
    expect(breakLines('Scratch on the right door', 'body', 100)).toEqual([
      'Scratch on the',
      'right door',
    ]);
  });

  it('keeps typed line breaks and indentation', () => {
    expect(breakLines('Rules:\r\n  no smoking', 'body', 300)).toEqual([
      'Rules:',
      '  no smoking',
    ]);
  });

  it('reduces a run of blank lines to one', () => {
    expect(breakLines(`first${'\n '.repeat(500)}\nlast`, 'body', 300)).toEqual([
      'first',
      '',
      'last',
    ]);
  });

  it('returns no line for blank text', () => {
    expect(breakLines(' \n ', 'body', 300)).toEqual([]);
  });

  it.each(['👨‍👩‍👧', '👍🏽', '🇫🇷', 'e\u0301'])('never breaks inside %s', grapheme => {
    const lines = breakLines(grapheme.repeat(40), 'body', 100);

    expect(lines.length).toBeGreaterThan(1);
    expect(lines.filter(line => line.split(grapheme).join('') !== '')).toEqual(
      [],
    );
  });

  it('loses no visible character', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(breakLines(text, 'body', 200).join('').replace(/\s/g, '')).toBe(
          text.replace(/\s/g, ''),
        );
      }),
    );
  });

  it('keeps every line within the width', () => {
    fc.assert(
      fc.property(anyText, text => {
        const lines = breakLines(text, 'body', 200);

        expect(
          lines.filter(line => measureTextWidthPx(line, 'body') > 200.01),
        ).toEqual([]);
      }),
    );
  });
});
