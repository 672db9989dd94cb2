import { useTranslation } from 'react-i18next';

import type { ZoneEntry } from '../../../domain/entities/reportEntries';
import { translateZoneName } from '../../../i18n/domainText';
import { OptionSheet } from '../../../shared/components/OptionSheet';
import { SelectField } from '../../../shared/components/SelectField';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useSheet } from '../../../shared/hooks/useSheet';

interface DamagedZoneFieldProps {
  zoneEntries: ZoneEntry[];
  zoneId: string | null;
  onChange: (zoneId: string | null) => void;
}

export function DamagedZoneField({
  zoneEntries,
  zoneId,
  onChange,
}: DamagedZoneFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openSheet, sheetProps } = useSheet();
  const zoneOptions = zoneEntries.map(entry => ({
    value: entry.zoneId,
    label: translateZoneName(entry.zoneNameSnapshot, language),
  }));

  return (
    <>
      <SelectField
        label={t('addenda.zone.label')}
        hint={t('addenda.zone.hint')}
        value={zoneOptions.find(option => option.value === zoneId)?.label}
        placeholder={t('addenda.zone.none')}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheetProps}
        title={t('addenda.zone.title')}
        options={[
          { value: null, label: t('addenda.zone.none') },
          ...zoneOptions,
        ]}
        value={zoneId}
        onSelect={onChange}
      />
    </>
  );
}
