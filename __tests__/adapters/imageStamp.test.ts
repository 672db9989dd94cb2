import { drawImageFile } from '../../test/imageFixtures';
import { renderBase64, renderPixels } from '../../test/imageRendering';

const STAMP_TEXT = 'AB-123-CD · 2027-06-05 10:07:12 +02:00';

describe('stamp', () => {
  /** Returns one row through the stamp's letters, with `#` for each dark pixel. */
  async function renderStampRow(stampText: string, y: number) {
    const pixels = await renderPixels(
      await drawImageFile({ width: 600, height: 800 }),
      { stampText },
    );
    return Array.from({ length: 600 }, (_, x) =>
      pixels.isDark(x, y) ? '#' : ' ',
    ).join('');
  }

  it('draws light letters on a dark label at the bottom right', async () => {
    const row = await renderStampRow(STAMP_TEXT, 770);

    expect(row.indexOf('#')).toBeGreaterThan(60);
    expect(row.lastIndexOf('#')).toBeGreaterThan(580);
    expect(row.match(/#+/g)!.length).toBeGreaterThan(30);
  });

  it.each([
    ['Cyrillic', 'СА 1234 ВН', 'ВТ 1234 КМ'],
    ['Greek', 'ΙΚΥ-1234', 'ΝΗΒ-1234'],
  ])(
    'draws different %s plates differently',
    async (_script, firstPlate, secondPlate) => {
      const base64 = await drawImageFile({ width: 600, height: 800 });

      const firstCopy = await renderBase64(base64, { stampText: firstPlate });
      const secondCopy = await renderBase64(base64, { stampText: secondPlate });

      expect(firstCopy).not.toBe(secondCopy);
    },
  );

  it('shrinks a long text to fit the width', async () => {
    const row = await renderStampRow(
      `WWWWWWWWWWWW · ${STAMP_TEXT} · importiert`,
      782,
    );

    expect(row).toMatch(/^ {3,12}#.*# {3,12}$/);
  });
});
