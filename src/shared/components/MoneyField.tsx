import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH } from '../../domain/limits';
import { applyMoneyEdit } from '../../domain/moneyEntry';
import { formatMoney } from '../../i18n/numberFormat';
import { useEditRebase } from '../forms/useEditRebase';
import { useLanguage } from '../hooks/useLanguage';
import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  cents: number;
  onChangeCents: (cents: number) => void;
  currency: string;
  maxCents?: number;
}

export function MoneyField({
  cents,
  onChangeCents,
  currency,
  maxCents = MAX_AMOUNT_CENTS,
  error,
  ...fieldProps
}: MoneyFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isEditRefused, setIsEditRefused] = useState(false);
  const formattedAmount = formatMoney(cents, currency, language);
  const rebaseEdit = useEditRebase(formattedAmount);

  function handleChangeText(editedText: string) {
    const editedCents = applyMoneyEdit(formattedAmount, rebaseEdit(editedText));
    setIsEditRefused(editedCents > maxCents);
    if (editedCents <= maxCents) {
      onChangeCents(editedCents);
    }
  }

  return (
    <TextField
      inputMode="numeric"
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...fieldProps}
      value={formattedAmount}
      onChangeText={handleChangeText}
      error={isEditRefused ? t('validation.amountTooLarge') : error}
    />
  );
}
