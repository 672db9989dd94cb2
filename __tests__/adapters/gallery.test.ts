import { createGallery } from '../../src/adapters/gallery';

function pickImages(response) {
  return createGallery(async () => response, 'ios').pickImages(5);
}

async function getPickerOptions(operatingSystem, maxCount = 1) {
  const launchImageLibrary = jest.fn(async () => ({ assets: [] }));
  await createGallery(launchImageLibrary, operatingSystem).pickImages(maxCount);
  return launchImageLibrary.mock.lastCall[0];
}

it('limits the selection to maxCount photos', async () => {
  expect(await getPickerOptions('ios', 3)).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

it('asks iOS for a format other than HEIC', async () => {
  expect(await getPickerOptions('ios')).toMatchObject({
    assetRepresentationMode: 'compatible',
    quality: 0.9,
  });
});

it('asks Android to convert HEIC without recompressing other formats', async () => {
  expect(await getPickerOptions('android')).toMatchObject({
    assetRepresentationMode: 'compatible',
    quality: 1,
  });
});

it('converts file URLs to paths', async () => {
  const paths = await pickImages({
    assets: [{ uri: 'file:///tmp/rear%20door.jpg' }],
  });

  expect(paths).toEqual(['/tmp/rear door.jpg']);
});

it('returns no paths after cancellation', async () => {
  expect(await pickImages({ didCancel: true })).toEqual([]);
});

it('rejects when the picker resolves with an error code', async () => {
  await expect(
    pickImages({ errorCode: 'others', errorMessage: 'Unsupported file type' }),
  ).rejects.toThrow('Unsupported file type');
});

it('rejects an asset without a uri instead of omitting it', async () => {
  await expect(pickImages({ assets: [{}] })).rejects.toThrow('without a uri');
});
