import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoSets } from '../../../domain/comparedSubjects';
import type { EquipmentChange } from '../../../domain/comparison';
import { describeEquipmentState } from '../../../i18n/entryText';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { CardHeading } from '../../../shared/report/CardHeading';
import { EquipmentChangePill } from '../../../shared/report/EquipmentChangePill';
import { PhotoPair, type ReportPair } from './PhotoPair';

interface ComparedEquipmentCardProps {
  change: EquipmentChange;
  photos: PhotoSets;
  reports: ReportPair;
}

export function ComparedEquipmentCard({
  change,
  photos,
  reports,
}: ComparedEquipmentCardProps) {
  const { t } = useTranslation();
  const { name, before } = change;

  return (
    <Card>
      <View>
        <CardHeading title={name}>
          <EquipmentChangePill change={change} />
        </CardHeading>
        <AppText variant="secondary">
          {before
            ? `${t('pdf.noteAt.checkin')} ${describeEquipmentState(before, { t })}`
            : t('domain.zoneChange.onlyInCheckout')}
        </AppText>
      </View>
      <PhotoPair title={name} photos={photos} reports={reports} />
    </Card>
  );
}
