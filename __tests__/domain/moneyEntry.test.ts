import { applyMoneyEdit } from '../../src/domain/moneyEntry';

it.each(['1.500,-', '1500.–', "Fr. 1'500", '1 500 kr.'])(
  'reads the pasted %s as whole units',
  pastedText => {
    expect(applyMoneyEdit('€0.00', pastedText)).toBe(150_000);
  },
);
