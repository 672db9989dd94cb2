import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Branding } from '../../../domain/entities/branding';
import {
  brandingFormSchema,
  LEGAL_TEXT_VARIANTS,
  toBrandingDetails,
  toBrandingFormValues,
  type LegalTextVariant,
} from '../../../domain/forms/brandingForm';
import { useServices } from '../../../shared/contexts';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function useBrandingForm(branding: Branding) {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const services = useServices();
  const navigation = useStackNavigation();
  const standardNotices = t('domain.defaultLegalNotices');
  const [variant, setVariant] = useState<LegalTextVariant>('default');
  const form = useForm({
    resolver: zodResolver(brandingFormSchema),
    defaultValues: toBrandingFormValues(branding, standardNotices),
  });
  const submission = useFormSubmission(form, {
    saveInput: values =>
      services.branding.updateBranding(
        toBrandingDetails(values, standardNotices),
      ),
    savedMessage: t('branding.saved'),
  });

  // Each refused submission reveals an error that another language's fields would hide.
  const { errors, submitCount } = form.formState;
  const invalidVariant = LEGAL_TEXT_VARIANTS.find(
    name => errors.legalTexts?.[name],
  );
  useEffect(() => {
    if (invalidVariant) {
      setVariant(invalidVariant);
    }
  }, [invalidVariant, submitCount]);

  const openSample = form.handleSubmit(values => {
    Keyboard.dismiss();
    navigation.navigate('Pdf', {
      source: {
        kind: 'sample',
        language: variant === 'default' ? appLanguage : variant,
        brandingChanges: toBrandingDetails(values, standardNotices),
      },
    });
  });

  return { form, submission, variant, setVariant, openSample };
}
