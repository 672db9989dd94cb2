import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import { FormTextField } from '../../../shared/components/FormTextField';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { FormSection } from '../../../shared/forms/FormSection';
import { getNextKeyProps } from '../../../shared/forms/returnKey';
import { useVehicleForm, type VehicleFormMode } from '../hooks/useVehicleForm';
import { LevelSwitches } from './LevelSwitches';
import { VehicleDetailFields } from './VehicleDetailFields';

interface VehicleFormProps {
  mode: VehicleFormMode;
  isForRental: boolean;
}

export function VehicleForm({ mode, isForRental }: VehicleFormProps) {
  const { t } = useTranslation();
  const { form, submission } = useVehicleForm(mode, isForRental);
  const { control, setFocus } = form;

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`fleet.form.title.${mode.kind}`)}
        submitLabel={t('fleet.form.save')}
        submission={submission}
      >
        {mode.kind === 'duplicate' && (
          <Banner
            icon="content-copy"
            message={t('fleet.form.duplicateHint', {
              name: mode.summary.vehicle.name,
            })}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('fleet.field.name')}
          placeholder={t('fleet.form.namePlaceholder')}
          autoFocus={mode.kind !== 'edit'}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...getNextKeyProps(() => setFocus('plate'))}
        />
        <FormTextField
          control={control}
          name="plate"
          label={t('fleet.field.plate')}
          placeholder={t('fleet.form.platePlaceholder')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FormSection
          title={t('fleet.details')}
          description={t('fleet.form.detailsHint')}
        />
        <VehicleDetailFields />
        <FormSection
          title={t('fleet.field.levels')}
          description={t('fleet.form.levelsHint')}
        />
        <LevelSwitches />
      </FormScreen>
    </FormProvider>
  );
}
