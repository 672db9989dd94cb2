import { buildFileName } from '../../src/domain/fileName';

it('keeps path characters out of a file name', () => {
  expect(buildFileName(['État', '../AB 1"'], 'pdf')).toBe('Etat-AB-1.pdf');
});
