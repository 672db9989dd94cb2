import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branding } from '../../../domain/entities/branding';
import {
  brandingFormSchema,
  LEGAL_TEXT_VARIANTS,
  toBrandingDetails,
  toBrandingFormValues,
  type BrandingDetails,
  type BrandingFormValues,
  type LegalTextVariant,
} from '../../../domain/forms/brandingForm';
import { useBrandingSave } from '../../../shared/hooks/useBrandingSave';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function useBrandingForm(branding: Branding) {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const navigation = useStackNavigation();
  const standardNotices = t('domain.defaultLegalNotices');
  const [variant, setVariant] = useState<LegalTextVariant>('default');
  const form = useForm({
    resolver: zodResolver(brandingFormSchema),
    defaultValues: toBrandingFormValues(branding, standardNotices),
  });
  const { saveChanges, ...saveState } = useBrandingSave(
    form.formState.isDirty,
    t('branding.saved'),
  );

  function showInvalidVariant({ legalTexts }: FieldErrors<BrandingFormValues>) {
    setVariant(LEGAL_TEXT_VARIANTS.find(name => legalTexts?.[name]) ?? variant);
  }

  function createSubmitHandler(onValid: (details: BrandingDetails) => void) {
    return form.handleSubmit(
      values => onValid(toBrandingDetails(values, standardNotices)),
      showInvalidVariant,
    );
  }

  function openSample(brandingChanges: BrandingDetails) {
    const language = variant === 'default' ? appLanguage : variant;
    navigation.navigate('Pdf', {
      source: { kind: 'sample', language, brandingChanges },
    });
  }

  return {
    ...saveState,
    form,
    variant,
    setVariant,
    saveBranding: createSubmitHandler(saveChanges),
    previewBranding: createSubmitHandler(openSample),
  };
}
