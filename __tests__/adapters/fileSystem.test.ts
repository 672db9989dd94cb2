import { readFontBase64 } from '../../src/adapters/fileSystem';

it('reads a font from the APK assets on Android', async () => {
  const readFileAssets = jest.fn();

  await readFontBase64({ readFileAssets }, 'android', 'Font.ttf');

  expect(readFileAssets).toHaveBeenCalledWith('fonts/Font.ttf', 'base64');
});

it('reads a font from the root of the bundle on iOS', async () => {
  const readFile = jest.fn();

  await readFontBase64(
    { readFile, MainBundlePath: '/Vanproof.app' },
    'ios',
    'Font.ttf',
  );

  expect(readFile).toHaveBeenCalledWith('/Vanproof.app/Font.ttf', 'base64');
});
