import { Fragment } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  LEGAL_TEXT_VARIANTS,
  type BrandingFormValues,
  type LegalTextVariant,
} from '../../../domain/forms/brandingForm';
import { Button } from '../../../shared/components/Button';
import { Divider } from '../../../shared/components/Divider';
import { FieldLayout } from '../../../shared/components/FieldLayout';
import { FormTextField } from '../../../shared/components/FormTextField';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';

interface LegalTextFieldsProps {
  variant: LegalTextVariant;
  onChangeVariant: (variant: LegalTextVariant) => void;
}

export function LegalTextFields({
  variant,
  onChangeVariant,
}: LegalTextFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<BrandingFormValues>();
  const defaultNotices = useWatch({
    control,
    name: 'legalTexts.default.legalNoticesText',
  });
  const standardNotices = t('domain.defaultLegalNotices');
  const isDefault = variant === 'default';
  const options = LEGAL_TEXT_VARIANTS.map(value => ({
    value,
    label:
      value === 'default' ? t('branding.defaultText') : value.toUpperCase(),
  }));

  function restoreStandardNotices() {
    setValue('legalTexts.default.legalNoticesText', standardNotices, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <Divider />
      <FieldLayout
        label={t('branding.textLanguage')}
        hint={t(`branding.variantHint.${variant}`)}
      >
        <SegmentedControl
          accessibilityLabel={t('branding.textLanguage')}
          options={options}
          value={variant}
          onChange={onChangeVariant}
        />
      </FieldLayout>
      <Fragment key={variant}>
        <FormTextField
          multiline
          control={control}
          name={`legalTexts.${variant}.termsText`}
          label={t('domain.terms')}
          placeholder={
            isDefault
              ? t('branding.termsPlaceholder')
              : t('branding.usesDefault')
          }
        />
        <FormTextField
          multiline
          control={control}
          name={`legalTexts.${variant}.legalNoticesText`}
          label={t('domain.legalNotices')}
          placeholder={isDefault ? undefined : t('branding.usesDefault')}
          hint={t('branding.noticesHint')}
        />
      </Fragment>
      {isDefault && defaultNotices !== standardNotices && (
        <Button
          variant="text"
          icon="restore"
          label={t('branding.restoreNotices')}
          onPress={restoreStandardNotices}
        />
      )}
    </>
  );
}
