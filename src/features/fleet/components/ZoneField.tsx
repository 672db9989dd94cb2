import { useTranslation } from 'react-i18next';

import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { translateZoneName } from '../../../i18n/domainText';
import { OptionSheet } from '../../../shared/components/OptionSheet';
import { SelectField } from '../../../shared/components/SelectField';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useSheet } from '../../../shared/hooks/useSheet';
import { getZoneIcon } from './zoneIcons';

interface ZoneFieldProps {
  layout: ZoneLayout[];
  zoneId: string;
  onChange: (zoneId: string) => void;
}

export function ZoneField({ layout, zoneId, onChange }: ZoneFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openSheet, sheetProps } = useSheet();
  const options = layout.map(({ zone }) => ({
    value: zone.id,
    label: translateZoneName(zone.name, language),
    icon: getZoneIcon(zone),
  }));
  const selectedOption = options.find(option => option.value === zoneId);

  return (
    <>
      <SelectField
        label={t('fleet.field.zone')}
        value={selectedOption?.label}
        icon={selectedOption?.icon}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheetProps}
        title={t('fleet.field.zone')}
        options={options}
        value={zoneId}
        onSelect={onChange}
      />
    </>
  );
}
