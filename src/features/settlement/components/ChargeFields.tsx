import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MANUAL_CHARGE_KINDS } from '../../../domain/entities/reportEntries';
import { CardList } from '../../../shared/components/CardList';
import { Chip } from '../../../shared/components/Chip';
import { ChipRow } from '../../../shared/components/ChipRow';
import { FormMoneyField } from '../../../shared/components/FormMoneyField';
import { FormTextField } from '../../../shared/components/FormTextField';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import type { useChargeForm } from '../hooks/useChargeForm';

interface ChargeFieldsProps {
  form: ReturnType<typeof useChargeForm>;
  currency: string;
  isNewLine: boolean;
}

export function ChargeFields({ form, currency, isNewLine }: ChargeFieldsProps) {
  const { t } = useTranslation();
  const { control, kindField, estimateField } = form;

  return (
    <>
      {MANUAL_CHARGE_KINDS.some(kind => kind === kindField.value) && (
        <View role="radiogroup" aria-label={t('settlement.form.kind')}>
          <ChipRow>
            {MANUAL_CHARGE_KINDS.map(kind => (
              <Chip
                key={kind}
                variant="choice"
                label={t(`domain.chargeKind.${kind}`)}
                selected={kind === kindField.value}
                onPress={() => kindField.onChange(kind)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {!estimateField.value && (
        <FormMoneyField
          control={control}
          name="amountCents"
          variant="reading"
          label={t('settlement.form.amount')}
          currency={currency}
          autoFocus={isNewLine}
        />
      )}
      <CardList>
        <SwitchRow
          title={t('domain.estimateToFollow')}
          subtitle={t('settlement.form.estimateHint')}
          value={estimateField.value}
          onChange={estimateField.onChange}
        />
      </CardList>
      <FormTextField
        control={control}
        name="description"
        label={t('settlement.form.description')}
        hint={t('settlement.form.descriptionHint')}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
    </>
  );
}
