import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branding } from '../../../domain/entities/branding';
import { defaultRatesFormSchema } from '../../../domain/forms/defaultRatesForm';
import { toRatesFormValues } from '../../../domain/forms/ratesForm';
import { AppText } from '../../../shared/components/AppText';
import { useServices } from '../../../shared/contexts';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { RateFields } from '../../../shared/forms/RateFields';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { FormCurrencyField } from '../../../shared/pickers/FormCurrencyField';

export function DefaultRatesForm({ branding }: { branding: Branding }) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(defaultRatesFormSchema),
    defaultValues: {
      currency: branding.currency,
      rates: toRatesFormValues(branding.rates),
    },
  });
  const currency = useWatch({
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
      <FormCurrencyField
        control={form.control}
        name="currency"
        hint={t('settings.rates.currencyHint')}
      />
      <FormProvider {...form}>
        <RateFields currency={currency} />
      </FormProvider>
    </FormScreen>
  );
}
