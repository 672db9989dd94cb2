import type { ReactNode } from 'react';

import { joinParts } from '../../../domain/text';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useVehicle } from '../hooks/useVehicleQueries';

interface VehicleHeaderProps {
  vehicleId: string;
  title: string;
  children?: ReactNode;
}

/** The header of a screen that opens from the vehicle sheet. */
export function VehicleHeader({
  vehicleId,
  ...headerProps
}: VehicleHeaderProps) {
  const navigation = useStackNavigation();
  const vehicle = useVehicle(vehicleId).data?.vehicle;

  return (
    <ScreenHeader
      {...headerProps}
      subtitle={joinParts([vehicle?.name, vehicle?.plate])}
      onBack={navigation.goBack}
    />
  );
}
