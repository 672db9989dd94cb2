import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branding } from '../../../domain/entities/branding';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { DiscardSheet } from '../../../shared/components/DiscardSheet';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useBrandingForm } from '../hooks/useBrandingForm';
import { LegalTextFields } from './LegalTextFields';
import { LogoField } from './LogoField';

export function BrandingForm({ branding }: { branding: Branding }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const {
    form,
    variant,
    setVariant,
    saveBranding,
    previewBranding,
    isSaving,
    discardSheetProps,
  } = useBrandingForm(branding);

  return (
    <Screen
      layout="form"
      header={
        <ScreenHeader
          title={t('branding.title')}
          subtitle={t('branding.subtitle')}
          onClose={navigation.goBack}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="file-document-outline"
            label={t('branding.preview')}
            onPress={previewBranding}
          />
          <Button
            label={t('common.save')}
            busy={isSaving}
            onPress={saveBranding}
          />
        </ButtonRow>
      }
    >
      <FormProvider {...form}>
        <LogoField />
        <FormTextField
          control={form.control}
          name="companyName"
          label={t('branding.companyName')}
          placeholder={t('branding.companyNamePlaceholder')}
          autoCapitalize="words"
          autoComplete="organization"
          enterKeyHint="done"
        />
        <FormTextField
          multiline
          control={form.control}
          name="contactText"
          label={t('branding.contact')}
          placeholder={t('branding.contactPlaceholder')}
          autoCorrect={false}
        />
        <LegalTextFields variant={variant} onChangeVariant={setVariant} />
      </FormProvider>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
