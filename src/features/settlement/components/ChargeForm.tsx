import { useTranslation } from 'react-i18next';

import { listRestorableCharges } from '../../../domain/chargeSuggestions';
import type { ReportDocument } from '../../../domain/entities/report';
import { describeCharge, describeChargeDetail } from '../../../i18n/domainText';
import type { ChargeInput } from '../../../services/reports/inspectionService';
import { CardList } from '../../../shared/components/CardList';
import { DestructiveRow } from '../../../shared/components/DestructiveRow';
import { ListRow } from '../../../shared/components/ListRow';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useChargeForm } from '../hooks/useChargeForm';
import { ChargeFields } from './ChargeFields';

interface ChargeFormProps {
  document: ReportDocument;
  charge: ChargeInput;
}

export function ChargeForm({ document, charge }: ChargeFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useChargeForm(document.reportId, charge);
  const { currency } = document.rental;
  const line = document.charges.find(({ id }) => id === charge.id);
  const restorable = listRestorableCharges(document).find(
    ({ kind }) => kind === charge.kind,
  );

  return (
    <FormScreen
      title={line ? t('settlement.editCharge') : t('settlement.addCharge')}
      subtitle={
        line
          ? describeCharge(line, currency, language)
          : t(`domain.chargeKind.${form.kindField.value}`)
      }
      submitLabel={t('common.save')}
      submission={form.submission}
    >
      <ChargeFields form={form} currency={currency} isNewLine={!line} />
      {line && (
        <CardList>
          {restorable && (
            <ListRow
              icon="restore"
              tone="primary"
              title={t('settlement.form.restore')}
              subtitle={describeChargeDetail(
                restorable.proposal,
                currency,
                language,
              )}
              onPress={() => form.restoreCharge(restorable.kind)}
            />
          )}
          <DestructiveRow
            label={t('settlement.form.remove')}
            confirmation={{
              title: t('settlement.form.removeTitle'),
              message: describeCharge(line, currency, language),
              confirmLabel: t('common.remove'),
            }}
            onConfirm={() => form.removeCharge(line.id)}
          />
        </CardList>
      )}
    </FormScreen>
  );
}
