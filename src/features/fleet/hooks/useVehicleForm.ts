import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  NEW_VEHICLE_VALUES,
  toDuplicateFormValues,
  toVehicleFormValues,
  vehicleFormSchema,
  type VehicleFormValues,
} from '../../../domain/forms/vehicleForm';
import type { VehicleSummary } from '../../../domain/summaries';
import { formatKilometres } from '../../../i18n/numberFormat';
import type { VehicleInput } from '../../../services/fleet/fleetService';
import { useServices } from '../../../shared/contexts';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export type VehicleFormMode =
  { kind: 'create' } | { kind: 'edit' | 'duplicate'; summary: VehicleSummary };

export function useVehicleForm(mode: VehicleFormMode, isForRental: boolean) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fleet } = useServices();
  const navigation = useStackNavigation();
  const form = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: getDefaultValues(mode),
  });
  const { dirtyFields } = form.formState;
  const editedSummary = mode.kind === 'edit' ? mode.summary : null;

  async function listWarnings(input: VehicleInput): Promise<string[]> {
    const warnings: string[] = [];
    const duplicate =
      dirtyFields.plate &&
      (await fleet.findDuplicatePlate(input.plate, editedSummary?.vehicle.id));
    if (duplicate) {
      warnings.push(
        t('fleet.form.duplicatePlate', {
          name: duplicate.name,
          plate: duplicate.plate,
        }),
      );
    }
    if (
      editedSummary &&
      dirtyFields.odometerKm &&
      isBelowSignedReading(input.odometerKm, editedSummary)
    ) {
      const reading = formatKilometres(
        editedSummary.currentOdometerKm,
        language,
      );
      warnings.push(t('fleet.form.belowSignedReading', { reading }));
    }
    return warnings;
  }

  async function saveInput(input: VehicleInput): Promise<string> {
    if (mode.kind === 'create') {
      return fleet.createVehicle(input, language);
    }
    const { vehicle } = mode.summary;
    if (mode.kind === 'duplicate') {
      return fleet.duplicateVehicle(vehicle.id, input);
    }
    // An untouched field can hold a signed reading. Stored in `odometerKm`, no addendum could lower it.
    const { odometerKm } = dirtyFields.odometerKm ? input : vehicle;
    await fleet.updateVehicle(vehicle.id, { ...input, odometerKm });
    return vehicle.id;
  }

  function leaveForm(vehicleId: string): void {
    if (editedSummary) {
      navigation.goBack();
    } else if (isForRental) {
      navigation.popTo('RentalForm', { vehicleId }, { merge: true });
    } else {
      navigation.replace('Vehicle', { vehicleId });
    }
  }

  const submission = useFormSubmission(form, {
    listWarnings,
    saveInput,
    savedMessage: t('fleet.form.saved'),
    onSaved: leaveForm,
  });
  return { form, submission };
}

function getDefaultValues(mode: VehicleFormMode): VehicleFormValues {
  switch (mode.kind) {
    case 'create':
      return NEW_VEHICLE_VALUES;
    case 'edit':
      return toVehicleFormValues(mode.summary);
    case 'duplicate':
      return toDuplicateFormValues(mode.summary.vehicle);
  }
}

/** The current reading comes from a signed report whenever it exceeds the typed one. */
function isBelowSignedReading(
  odometerKm: number,
  { vehicle, currentOdometerKm }: VehicleSummary,
): boolean {
  return currentOdometerKm > Math.max(vehicle.odometerKm, odometerKm);
}
