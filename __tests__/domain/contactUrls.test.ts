import { buildMailUrl, buildPhoneUrl } from '../../src/domain/contactUrls';

it.each([
  ['06.39.98.12.34', 'tel:0639981234'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(030) 123-456', 'tel:030123456'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it('escapes the reserved characters of an e-mail address', () => {
  expect(buildMailUrl('tom+van@mail.example')).toBe(
    'mailto:tom%2Bvan@mail.example',
  );
});
