import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LEVEL_KINDS, type LevelKind } from '../../../domain/entities/vehicle';
import type { VehicleFormValues } from '../../../domain/forms/vehicleForm';
import { CardList } from '../../../shared/components/CardList';
import { SwitchRow } from '../../../shared/components/SwitchRow';

export function LevelSwitches() {
  const { t } = useTranslation();
  const { field } = useController<VehicleFormValues, 'levelKinds'>({
    name: 'levelKinds',
  });

  function setLevelEnabled(changedKind: LevelKind, isEnabled: boolean): void {
    field.onChange(
      LEVEL_KINDS.filter(kind =>
        kind === changedKind ? isEnabled : field.value.includes(kind),
      ),
    );
  }

  return (
    <CardList>
      {LEVEL_KINDS.map(kind => (
        <SwitchRow
          key={kind}
          title={t(`domain.levelKind.${kind}`)}
          value={field.value.includes(kind)}
          onChange={isEnabled => setLevelEnabled(kind, isEnabled)}
        />
      ))}
    </CardList>
  );
}
