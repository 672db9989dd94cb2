import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listRestorableCharges } from '../../../domain/chargeSuggestions';
import type { ReportDocument } from '../../../domain/entities/report';
import { describeCharge, describeChargeDetail } from '../../../i18n/domainText';
import type { ChargeInput } from '../../../services/reports/inspectionService';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { DiscardSheet } from '../../../shared/components/DiscardSheet';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useChargeForm } from '../hooks/useChargeForm';
import { ChargeFields } from './ChargeFields';

interface ChargeFormProps {
  document: ReportDocument;
  charge: ChargeInput;
}

export function ChargeForm({ document, charge }: ChargeFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const form = useChargeForm(document.reportId, charge);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { currency } = document.rental;
  const line = document.charges.find(({ id }) => id === charge.id);
  const restorable = listRestorableCharges(document).find(
    ({ kind }) => kind === charge.kind,
  );

  return (
    <Screen
      layout="form"
      header={
        <ScreenHeader
          title={line ? t('settlement.editCharge') : t('settlement.addCharge')}
          subtitle={line && describeCharge(line, currency, language)}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          busy={form.isSaving}
          onPress={form.saveCharge}
        />
      }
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
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('settlement.form.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </CardList>
      )}
      <ConfirmSheet
        destructive
        visible={isConfirmingRemoval}
        title={t('settlement.form.removeTitle')}
        message={line && describeCharge(line, currency, language)}
        confirmLabel={t('common.remove')}
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={form.removeCharge}
      />
      <DiscardSheet {...form.discardSheetProps} />
    </Screen>
  );
}
