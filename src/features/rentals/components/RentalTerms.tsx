import { useTranslation } from 'react-i18next';

import { getDefaultRates } from '../../../domain/defaultRates';
import { LANGUAGE_NAMES } from '../../../i18n';
import { formatMoney } from '../../../i18n/numberFormat';
import { listAgreedRates } from '../../../i18n/settlementText';
import type { RentalDetails } from '../../../services/rentalService';
import { FieldValueList } from '../../../shared/components/FieldValueList';
import { useLanguage } from '../../../shared/hooks/useLanguage';

export function RentalTerms({ details }: { details: RentalDetails }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { rental, depositCents, defaultPricing } = details;
  const rates =
    rental.rates ?? getDefaultRates(defaultPricing, rental.currency);

  return (
    <FieldValueList
      rows={[
        {
          label: t('domain.deposit'),
          value: formatMoney(depositCents, rental.currency, language),
        },
        ...listAgreedRates({ ...rental, rates }, { t, language }),
        {
          label: t('rentals.language'),
          value: LANGUAGE_NAMES[rental.language],
        },
      ]}
    />
  );
}
