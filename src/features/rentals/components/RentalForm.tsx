import { useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FormTextField } from '../../../shared/components/FormTextField';
import { Notice } from '../../../shared/components/Notice';
import { FormScreen } from '../../../shared/forms/FormScreen';
import type { StackRoutes } from '../../../shared/types/navigation';
import { useRentalForm } from '../hooks/useRentalForm';
import type { RentalFormSource } from '../hooks/useRentalFormSource';
import { DepositFields } from './DepositFields';
import { LanguageField } from './LanguageField';
import { OwnRateFields } from './OwnRateFields';
import { PeriodFields } from './PeriodFields';
import { RenterField } from './RenterField';
import { VehicleField } from './VehicleField';

type RentalFormProps = NonNullable<StackRoutes['RentalForm']> & {
  source: RentalFormSource;
};

export function RentalForm({
  source,
  rentalId,
  vehicleId,
  renterId,
}: RentalFormProps) {
  const { t } = useTranslation();
  const { form, submission } = useRentalForm(source, rentalId);
  const scrollRef = useRef<ScrollView>(null);
  const { errors, submitCount } = form.formState;
  const hasSelectionError = !!(
    errors.vehicleId ??
    errors.renterId ??
    errors.endAt
  );
  const hasReport = source.reports.length > 0;
  const hasDraft = source.reports.some(({ status }) => status === 'draft');

  // A text field with an error takes the focus. These fields cannot, and are at the top.
  useEffect(() => {
    if (hasSelectionError) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [hasSelectionError, submitCount]);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={rentalId ? t('rentals.form.edit') : t('rentals.add')}
        submitLabel={t('rentals.form.save')}
        submission={submission}
        scrollRef={scrollRef}
      >
        <VehicleField
          routeVehicleId={vehicleId}
          disabled={hasReport}
          suggestsDeposit={!rentalId}
        />
        <RenterField routeRenterId={renterId} disabled={hasReport} />
        {hasReport && (
          <Notice icon="lock-outline" message={t('rentals.form.locked')} />
        )}
        <PeriodFields isNewRental={!rentalId} />
        <DepositFields reports={source.reports} />
        <LanguageField hasDraft={hasDraft} />
        <OwnRateFields defaultPricing={source.defaultPricing} />
        <FormTextField
          control={form.control}
          name="notes"
          label={t('rentals.notes')}
          hint={t('rentals.form.notesHint')}
          autoCapitalize="sentences"
          multiline
        />
      </FormScreen>
    </FormProvider>
  );
}
