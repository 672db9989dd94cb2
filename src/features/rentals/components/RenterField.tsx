import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { RentalFormValues } from '../../../domain/forms/rentalForm';
import { IconButton } from '../../../shared/components/IconButton';
import { SelectField } from '../../../shared/components/SelectField';
import { useServices } from '../../../shared/contexts';
import { useFormField } from '../../../shared/hooks/useFormField';
import { useHasRenters } from '../../../shared/hooks/useHasRenters';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { RenterSheet } from '../../../shared/pickers/RenterSheet';
import { useCreatedRecord } from '../hooks/useCreatedRecord';

const EMAIL_OR_NUMBER = /[@\d]/;

interface RenterFieldProps {
  routeRenterId?: string;
  disabled: boolean;
}

export function RenterField({ routeRenterId, disabled }: RenterFieldProps) {
  const { t } = useTranslation();
  const { renters } = useServices();
  const navigation = useStackNavigation();
  const { openSheet, sheetProps } = useSheet();
  const { control } = useFormContext<RentalFormValues>();
  const { field, error } = useFormField({ control, name: 'renterId' });
  const hasRenters = useHasRenters() ?? true;
  const { data: renter } = useLiveQuery(
    ['selectedRenter', field.value],
    async () =>
      field.value === '' ? null : (await renters.getRenter(field.value)).renter,
  );
  useCreatedRecord(routeRenterId, field.onChange);

  /** Prefills the name from `searchTerm`, unless that is an e-mail address or a number. */
  function openRenterForm(searchTerm = ''): void {
    // Android does not report an already open keyboard to the next screen.
    Keyboard.dismiss();
    navigation.navigate('RenterForm', {
      isForRental: true,
      fullName: EMAIL_OR_NUMBER.test(searchTerm) ? '' : searchTerm,
    });
  }

  return (
    <>
      <SelectField
        label={t('domain.renter')}
        icon={hasRenters ? 'account-outline' : 'plus'}
        value={renter?.fullName}
        placeholder={
          hasRenters
            ? t('rentals.form.chooseRenter')
            : t('rentals.form.addRenter')
        }
        error={error}
        disabled={disabled}
        onPress={hasRenters ? openSheet : openRenterForm}
        accessory={
          hasRenters &&
          !disabled && (
            <IconButton
              icon="account-plus-outline"
              accessibilityLabel={t('renters.add')}
              onPress={openRenterForm}
            />
          )
        }
      />
      <RenterSheet
        {...sheetProps}
        value={field.value}
        onSelect={({ id }) => field.onChange(id)}
        action={{
          label: t('renters.form.new'),
          icon: 'plus',
          onPress: openRenterForm,
        }}
      />
    </>
  );
}
