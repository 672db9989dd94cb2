import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '../../../domain/entities/vehicle';
import type { RentalFormValues } from '../../../domain/forms/rentalForm';
import { joinParts } from '../../../domain/text';
import { SelectField } from '../../../shared/components/SelectField';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useFormField } from '../../../shared/hooks/useFormField';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useVehicleCount } from '../../../shared/hooks/useVehicleCount';
import { VehicleSheet } from '../../../shared/pickers/VehicleSheet';
import { useCreatedRecord } from '../hooks/useCreatedRecord';

interface VehicleFieldProps {
  routeVehicleId?: string;
  disabled: boolean;
  /** Fills an untouched deposit from the selected vehicle's latest rental. */
  suggestsDeposit: boolean;
}

export function VehicleField({
  routeVehicleId,
  disabled,
  suggestsDeposit,
}: VehicleFieldProps) {
  const { t } = useTranslation();
  const { fleet, rentals } = useServices();
  const navigation = useStackNavigation();
  const { openSheet, sheetProps } = useSheet();
  const {
    control,
    formState: { dirtyFields },
    getValues,
    resetField,
  } = useFormContext<RentalFormValues>();
  const { field, error } = useFormField({ control, name: 'vehicleId' });
  const isFleetEmpty = useVehicleCount({ isArchived: false }) === 0;
  const { data: vehicle } = useLiveQuery(
    ['selectedVehicle', field.value],
    async () =>
      field.value === '' ? null : (await fleet.getVehicle(field.value)).vehicle,
  );

  const { runAction: selectVehicle } = useAction(async ({ id }: Vehicle) => {
    field.onChange(id);
    if (suggestsDeposit && !dirtyFields.depositCents) {
      const depositCents = await rentals.findLatestDepositCents(
        id,
        getValues('currency'),
      );
      resetField('depositCents', { defaultValue: depositCents ?? 0 });
    }
  });
  useCreatedRecord(routeVehicleId, field.onChange);

  function openVehicleForm(): void {
    navigation.navigate('VehicleForm', { isForRental: true });
  }

  return (
    <>
      <SelectField
        label={t('domain.vehicle')}
        icon={isFleetEmpty && !vehicle ? 'plus' : 'rv-truck'}
        value={vehicle && joinParts([vehicle.name, vehicle.plate])}
        placeholder={
          isFleetEmpty
            ? t('fleet.empty.title')
            : t('rentals.form.chooseVehicle')
        }
        error={error}
        disabled={disabled}
        onPress={isFleetEmpty ? openVehicleForm : openSheet}
      />
      <VehicleSheet
        {...sheetProps}
        value={field.value}
        onSelect={selectVehicle}
        action={{
          label: t('fleet.form.title.create'),
          icon: 'plus',
          onPress: openVehicleForm,
        }}
      />
    </>
  );
}
