import { emailField, odometerField } from '../../src/domain/forms/formFields';
import {
  normalisePlate,
  parseCents,
  parseLitres,
} from '../../src/domain/typedInput';

function getOdometerError(text) {
  return odometerField.safeParse(text).error?.issues[0].message;
}

it.each(['150000', '1 500,00', '1,500.00', '€1,500.00', '1.500,00 €'])(
  'reads the amount %s as 150,000 cents',
  text => {
    expect(parseCents(text)).toBe(150_000);
  },
);

it.each([
  '45000',
  '45 000',
  '45,000',
  '45.000',
  '45\u202f000',
  '45’000',
  ' 45000 km',
])('reads the odometer %s as 45,000', text => {
  expect(odometerField.parse(text)).toBe(45_000);
});

it.each(['45000.5', '45,000.5', '45.5'])(
  'asks for whole kilometres for %s',
  text => {
    expect(getOdometerError(text)).toBe('validation.wholeKilometres');
  },
);

it.each(['0', '2000000'])('accepts the odometer limit %s', text => {
  expect(odometerField.parse(text)).toBe(Number(text));
});

it.each(['-1', '2000001', '4e4', 'many'])('rejects the odometer %s', text => {
  expect(getOdometerError(text)).toBe('validation.odometerRange');
});

it('requires an odometer reading', () => {
  expect(getOdometerError(' ')).toBe('validation.odometerRequired');
});

it.each(['72,5', '72.5', '72,5 L'])('reads the tank size %s as 72.5', text => {
  expect(parseLitres(text)).toBe(72.5);
});

it('rejects a tank size whose separator is ambiguous', () => {
  expect(parseLitres('1,000')).toBeNull();
});

it('trims and lower-cases an e-mail address', () => {
  expect(emailField.parse(' Camille@Mail.Example\u200b ')).toBe(
    'camille@mail.example',
  );
});

it('trims and upper-cases a plate, and keeps its separators', () => {
  expect(normalisePlate(' ab-123 cd ')).toBe('AB-123 CD');
});
