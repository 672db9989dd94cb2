import type { Gallery } from '../../src/interfaces/Gallery';
import { writeTemporaryFile } from './fileStore';

export const gallery: Gallery = {
  async pickImages(maxCount) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = maxCount > 1;
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    return [...(input.files ?? [])]
      .slice(0, maxCount)
      .map(file => writeTemporaryFile(file.name, file));
  },
};
