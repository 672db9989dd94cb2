import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../domain/currencies';
import { OptionSheet } from '../components/OptionSheet';
import type { SheetVisibility } from '../hooks/useSheetResult';

interface CurrencySheetProps extends SheetVisibility {
  /** An ISO 4217 code. */
  value: string;
  onSelect: (currency: string) => void;
}

export function CurrencySheet(props: CurrencySheetProps) {
  const { t } = useTranslation();
  const options = CURRENCIES.map(currency => ({
    value: currency,
    label: t(`rentals.currencyName.${currency}`),
    description: currency,
  }));

  return (
    <OptionSheet {...props} title={t('rentals.currency')} options={options} />
  );
}
