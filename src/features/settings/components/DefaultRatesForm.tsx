import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branding } from '../../../domain/entities/branding';
import { defaultRatesFormSchema } from '../../../domain/forms/defaultRatesForm';
import { toRatesFormValues } from '../../../domain/forms/ratesForm';
import { AppText } from '../../../shared/components/AppText';
import { SelectField } from '../../../shared/components/SelectField';
import { useServices } from '../../../shared/contexts';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { RateFields } from '../../../shared/forms/RateFields';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { useSheet } from '../../../shared/hooks/useSheet';
import { CurrencySheet } from '../../../shared/pickers/CurrencySheet';

export function DefaultRatesForm({ branding }: { branding: Branding }) {
  const { t } = useTranslation();
  const services = useServices();
  const { openSheet, sheetProps } = useSheet();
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
  const submission = useFormSubmission(form, {
    saveInput: services.branding.updateBranding,
    savedMessage: t('settings.rates.saved'),
  });

  return (
    <FormScreen
      title={t('settings.rates.title')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <AppText tone="neutral">{t('settings.rates.explanation')}</AppText>
      <SelectField
        label={t('rentals.currency')}
        hint={t('settings.rates.currencyHint')}
        value={currencyField.value}
        onPress={openSheet}
      />
      <FormProvider {...form}>
        <RateFields currency={currencyField.value} />
      </FormProvider>
      <CurrencySheet
        {...sheetProps}
        value={currencyField.value}
        onSelect={currencyField.onChange}
      />
    </FormScreen>
  );
}
