import { useTranslation } from 'react-i18next';

import type { Vehicle } from '../../../domain/entities/vehicle';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useToast } from '../../../shared/hooks/useToast';

export function useRestoreVehicle(): (vehicle: Vehicle) => void {
  const { t } = useTranslation();
  const { fleet } = useServices();
  const showToast = useToast();

  return useAction(async ({ id, name }: Vehicle) => {
    await fleet.restoreVehicle(id);
    showToast(t('fleet.archive.restored', { name }));
  }).runAction;
}
