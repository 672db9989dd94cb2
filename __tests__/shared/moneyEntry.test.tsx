import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { LANGUAGES } from '../../src/domain/entities/fields';
import { MAX_AMOUNT_CENTS } from '../../src/domain/limits';
import { applyMoneyEdit } from '../../src/domain/moneyEntry';
import { formatMoney } from '../../src/i18n/numberFormat';
import { MoneyField } from '../../src/shared/components/MoneyField';
import { renderComponent } from '../../test/renderComponent';

function DepositField({ initialCents = 0 }) {
  const [cents, setCents] = useState(initialCents);
  return (
    <MoneyField
      label="Deposit"
      currency="EUR"
      cents={cents}
      onChangeCents={setCents}
    />
  );
}

function getInput() {
  return screen.getByLabelText('Deposit');
}

describe.each(LANGUAGES)('money entry in %s', language => {
  const formatEuros = (cents: number) => formatMoney(cents, 'EUR', language);
  const previousTexts = [
    0, 1, 1_500, 50_000, 120_000, 150_000, 1_150_000, 15_150_000,
  ].map(formatEuros);

  it('fills from the cents', async () => {
    renderComponent(<DepositField />, language);

    await userEvent.type(getInput(), '150000');

    expect(getInput()).toHaveProp('value', formatEuros(150_000));
  });

  it('removes the last digit on backspace', async () => {
    renderComponent(<DepositField initialCents={123_456} />, language);

    await userEvent.type(getInput(), '{Backspace}');

    expect(getInput()).toHaveProp('value', formatEuros(12_345));
  });

  it('counts digits typed before the input shows the formatted amount', () => {
    renderComponent(<DepositField />, language);

    fireEvent.changeText(getInput(), `${formatEuros(0)}1`);
    fireEvent.changeText(getInput(), `${formatEuros(0)}11`);

    expect(getInput()).toHaveProp('value', formatEuros(11));
  });

  it('counts backspaces typed before the input shows the formatted amount', () => {
    renderComponent(<DepositField initialCents={12_345} />, language);

    fireEvent.changeText(getInput(), formatEuros(12_345).slice(0, -1));
    fireEvent.changeText(getInput(), formatEuros(12_345).slice(0, -2));
    fireEvent.changeText(getInput(), formatEuros(12_345).slice(0, -3));

    expect(getInput()).toHaveProp('value', formatEuros(12));
  });

  it('appends a digit typed at the start', () => {
    expect(applyMoneyEdit(formatEuros(12), `3${formatEuros(12)}`)).toBe(123);
  });

  describe.each(['1 500,00', '1,500.00', '1.500,00 €'])(
    'pasting %s',
    pastedText => {
      it('replaces a selected amount', () => {
        const results = previousTexts.map(text =>
          applyMoneyEdit(text, pastedText),
        );

        expect(new Set(results)).toEqual(new Set([150_000]));
      });

      it.each(previousTexts)('replaces %s at any caret index', text => {
        const results = Array.from({ length: text.length + 1 }, (_, index) =>
          applyMoneyEdit(
            text,
            text.slice(0, index) + pastedText + text.slice(index),
          ),
        );

        expect(new Set(results)).toEqual(new Set([150_000]));
      });
    },
  );
});

it.each([
  ['150000', 150_000],
  ['1,500', 150_000],
  ['1500 €', 150_000],
  ['1500.5', 150_050],
  ['0,30', 30],
  ['', 0],
])('reads the pasted text "%s" as %i cents', (pastedText, expectedCents) => {
  expect(applyMoneyEdit('€12.34', pastedText)).toBe(expectedCents);
});

it.each([',', 'deposit'])(
  'keeps the amount when "%s" is inserted',
  insertedText => {
    expect(applyMoneyEdit('€12.34', `€12.34${insertedText}`)).toBe(1_234);
  },
);

it('refuses an amount above the limit with a message', () => {
  renderComponent(<DepositField initialCents={500} />);

  fireEvent.changeText(getInput(), String(MAX_AMOUNT_CENTS + 1));

  expect(getInput()).toHaveDisplayValue('€5.00');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That amount is too large.',
  );
});
