import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branding } from '../../../domain/entities/branding';
import { defaultRatesFormSchema } from '../../../domain/forms/defaultRatesForm';
import { toRatesFormValues } from '../../../domain/forms/ratesForm';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { DiscardSheet } from '../../../shared/components/DiscardSheet';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SelectField } from '../../../shared/components/SelectField';
import { RateFields } from '../../../shared/forms/RateFields';
import { useBrandingSave } from '../../../shared/hooks/useBrandingSave';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { CurrencySheet } from '../../../shared/pickers/CurrencySheet';

export function DefaultRatesForm({ branding }: { branding: Branding }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const form = useForm({
    resolver: zodResolver(defaultRatesFormSchema),
    defaultValues: {
      currency: branding.currency,
      rates: toRatesFormValues(branding.rates),
    },
  });
  const { field: currencyField } = useController({
    control: form.control,
    name: 'currency',
  });
  const { saveChanges, isSaving, discardSheetProps } = useBrandingSave(
    form.formState.isDirty,
    t('settings.rates.saved'),
  );

  return (
    <Screen
      layout="form"
      header={
        <ScreenHeader
          title={t('settings.rates.title')}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          busy={isSaving}
          onPress={form.handleSubmit(saveChanges)}
        />
      }
    >
      <AppText tone="neutral">{t('settings.rates.explanation')}</AppText>
      <SelectField
        label={t('rentals.currency')}
        hint={t('settings.rates.currencyHint')}
        value={currencyField.value}
        onPress={() => setIsChoosingCurrency(true)}
      />
      <FormProvider {...form}>
        <RateFields currency={currencyField.value} />
      </FormProvider>
      <CurrencySheet
        visible={isChoosingCurrency}
        onClose={() => setIsChoosingCurrency(false)}
        value={currencyField.value}
        onSelect={currencyField.onChange}
      />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
