import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FUEL_TYPES, type FuelType } from '../../../domain/entities/vehicle';
import type { VehicleFormValues } from '../../../domain/forms/vehicleForm';
import { FieldLayout } from '../../../shared/components/FieldLayout';
import { FormTextField } from '../../../shared/components/FormTextField';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { getNextKeyProps } from '../../../shared/forms/returnKey';

export function VehicleDetailFields() {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = useFormContext<VehicleFormValues>();
  const { field: fuelTypeField } = useController({ control, name: 'fuelType' });

  function changeFuelType(fuelType: FuelType): void {
    fuelTypeField.onChange(fuelType);
    if (fuelType === 'electric') {
      setValue('tankLitres', '');
    }
  }

  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="model"
          label={t('fleet.field.model')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...getNextKeyProps(() => setFocus('year'))}
        />
        <FormTextField
          control={control}
          name="year"
          label={t('fleet.field.year')}
          inputMode="numeric"
          {...getNextKeyProps(() => setFocus('vin'))}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="vin"
        label={t('fleet.field.vin')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...getNextKeyProps(() => setFocus('odometerKm'))}
      />
      <FieldLayout label={t('domain.fuel')}>
        <SegmentedControl
          accessibilityLabel={t('domain.fuel')}
          options={FUEL_TYPES.map(value => ({
            value,
            label: t(`domain.fuelType.${value}`),
          }))}
          value={fuelTypeField.value}
          onChange={changeFuelType}
        />
      </FieldLayout>
      <FieldRow>
        <FormTextField
          control={control}
          name="odometerKm"
          label={t('domain.odometer')}
          suffix="km"
          inputMode="numeric"
          enterKeyHint="done"
        />
        {fuelTypeField.value !== 'electric' && (
          <FormTextField
            control={control}
            name="tankLitres"
            label={t('fleet.field.tank')}
            suffix="L"
            inputMode="decimal"
            enterKeyHint="done"
          />
        )}
      </FieldRow>
    </>
  );
}
