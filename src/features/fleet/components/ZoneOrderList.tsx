import { useTranslation } from 'react-i18next';

import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { AppText } from '../../../shared/components/AppText';
import { CardList } from '../../../shared/components/CardList';
import { Notice } from '../../../shared/components/Notice';
import { ZoneOrderRow } from './ZoneOrderRow';

export function ZoneOrderList({ layout }: { layout: ZoneLayout[] }) {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="secondary">{t('fleet.zones.hint')}</AppText>
      <CardList>
        {layout.map((zoneLayout, zoneIndex) => (
          <ZoneOrderRow
            key={zoneLayout.zone.id}
            {...zoneLayout}
            zoneIndex={zoneIndex}
            zoneCount={layout.length}
          />
        ))}
      </CardList>
      <Notice message={t('fleet.layout.newReportsOnly')} />
    </>
  );
}
