import { useTranslation } from 'react-i18next';

import type { ZoneOutcome } from '../../../../domain/entryEdits';
import {
  SegmentedControl,
  type Segment,
} from '../../../../shared/components/SegmentedControl';
import { ZONE_STATUS_APPEARANCE } from '../../../../shared/components/zoneStatusAppearance';
import { useServices } from '../../../../shared/contexts';
import { useErrorToast } from '../../../../shared/hooks/useErrorToast';
import { useWizard } from '../../hooks/useWizard';
import type { DraftZone } from '../../hooks/useZone';

export function OutcomeControl({ zone }: { zone: DraftZone }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { inspection } = useServices();
  const { reportId } = useWizard();
  const options: Segment<ZoneOutcome>[] = zone.hasKnownDamage
    ? [
        {
          value: 'unchanged',
          label: t('domain.zoneChange.unchanged'),
          tone: 'warning',
        },
        {
          value: 'newDamage',
          label: t('domain.zoneChange.newDamage'),
          tone: 'danger',
        },
        {
          value: 'ok',
          label: t('domain.zoneChange.repaired'),
          tone: 'success',
        },
      ]
    : [
        {
          value: 'ok',
          label: t('domain.condition.ok'),
          ...ZONE_STATUS_APPEARANCE.ok,
        },
        {
          value: 'newDamage',
          label: t('domain.condition.damaged'),
          ...ZONE_STATUS_APPEARANCE.newDamage,
        },
      ];

  return (
    <SegmentedControl
      accessibilityLabel={t('wizard.details.condition')}
      options={options}
      value={zone.outcome}
      onChange={outcome =>
        inspection.setZoneOutcome(reportId, zone.id, outcome).catch(showError)
      }
    />
  );
}
