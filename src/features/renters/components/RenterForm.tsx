import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../shared/components/FormTextField';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { FormSection } from '../../../shared/forms/FormSection';
import { getNextKeyProps } from '../../../shared/forms/returnKey';
import { useRenterForm, type RenterFormOptions } from '../hooks/useRenterForm';
import { LicenceExpiryField } from './LicenceExpiryField';

export function RenterForm(options: RenterFormOptions) {
  const { t } = useTranslation();
  const { form, submission } = useRenterForm(options);
  const { control, setFocus } = form;
  const { field: expiryField } = useController({
    control,
    name: 'licenceExpiry',
  });
  const isNew = !options.renterId;
  // Autofill would offer the details of the phone's owner, not the renter's.
  const fieldProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
  } as const;

  return (
    <FormScreen
      title={isNew ? t('renters.form.new') : t('renters.form.edit')}
      submitLabel={t('renters.form.save')}
      submission={submission}
    >
      <FormTextField
        {...fieldProps}
        name="fullName"
        label={t('renters.field.fullName')}
        autoFocus={isNew}
        autoCapitalize="words"
        {...getNextKeyProps(() => setFocus('email'))}
      />
      <FormTextField
        {...fieldProps}
        name="email"
        label={t('renters.field.email')}
        hint={t('renters.form.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        {...getNextKeyProps(() => setFocus('phone'))}
      />
      <FormSection
        title={t('renters.form.details')}
        description={t('renters.form.detailsHint')}
      />
      <FormTextField
        {...fieldProps}
        name="phone"
        label={t('renters.field.phone')}
        inputMode="tel"
        {...getNextKeyProps(() => setFocus('licenceNo'))}
      />
      <FormTextField
        {...fieldProps}
        name="licenceNo"
        label={t('renters.field.licenceNo')}
        autoCapitalize="characters"
        enterKeyHint="done"
      />
      <LicenceExpiryField
        date={expiryField.value}
        onChange={expiryField.onChange}
      />
      <FormTextField
        {...fieldProps}
        name="address"
        label={t('renters.field.address')}
        autoCapitalize="words"
        multiline
      />
    </FormScreen>
  );
}
