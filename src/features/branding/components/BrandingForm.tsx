import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branding } from '../../../domain/entities/branding';
import { CardList } from '../../../shared/components/CardList';
import { FormTextField } from '../../../shared/components/FormTextField';
import { ListRow } from '../../../shared/components/ListRow';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { getNextKeyProps } from '../../../shared/forms/returnKey';
import { useBrandingForm } from '../hooks/useBrandingForm';
import { LegalTextFields } from './LegalTextFields';
import { LogoRow } from './LogoRow';

export function BrandingForm({ branding }: { branding: Branding }) {
  const { t } = useTranslation();
  const { form, submission, variant, setVariant, openSample } =
    useBrandingForm(branding);

  return (
    <FormScreen
      title={t('branding.title')}
      subtitle={t('branding.subtitle')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <FormProvider {...form}>
        <CardList>
          <LogoRow />
          <ListRow
            chevron
            icon="file-document-outline"
            title={t('branding.preview')}
            onPress={openSample}
          />
        </CardList>
        <FormTextField
          {...getNextKeyProps(() => form.setFocus('contactText'))}
          control={form.control}
          name="companyName"
          label={t('branding.companyName')}
          placeholder={t('branding.companyNamePlaceholder')}
          autoCapitalize="words"
          autoComplete="organization"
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
    </FormScreen>
  );
}
