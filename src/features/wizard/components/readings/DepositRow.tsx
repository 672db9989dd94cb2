import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../../i18n/numberFormat';
import { Button } from '../../../../shared/components/Button';
import { KeyValueRow } from '../../../../shared/components/KeyValueRow';
import { MoneyField } from '../../../../shared/components/MoneyField';
import { Sheet } from '../../../../shared/components/Sheet';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import { useSheet } from '../../../../shared/hooks/useSheet';
import { useDraft } from '../../hooks/useDraft';
import { useDraftField } from '../../hooks/useDraftField';

export function DepositRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const currency = useDraft(({ document }) => document.rental.currency);
  const [depositCents, setDepositCents] = useDraftField('depositCents');
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <KeyValueRow
        label={t('domain.deposit')}
        value={formatMoney(depositCents, currency, language)}
        onPress={openSheet}
      />
      <Sheet
        {...sheetProps}
        title={t('domain.deposit')}
        footer={
          <Button label={t('common.done')} onPress={sheetProps.onClose} />
        }
      >
        <MoneyField
          autoFocus
          variant="reading"
          label={t('wizard.readings.amountHeld')}
          currency={currency}
          cents={depositCents}
          onChangeCents={setDepositCents}
          onSubmitEditing={sheetProps.onClose}
        />
      </Sheet>
    </>
  );
}
