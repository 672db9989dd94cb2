import { useTranslation } from 'react-i18next';

import { AddPhotoTile } from '../../../../shared/components/AddPhotoTile';
import { CardList } from '../../../../shared/components/CardList';
import type { IconName } from '../../../../shared/components/Icon';
import { ListRow } from '../../../../shared/components/ListRow';
import type { Blocker } from '../../hooks/useBlockers';
import { useWizard } from '../../hooks/useWizard';

const ICONS: Record<Blocker['kind'], IconName> = {
  odometerRequired: 'counter',
  odometerBelowCheckin: 'counter',
  photoRequired: 'camera-plus',
  conditionRequired: 'help-circle-outline',
};

export function BlockerList({ blockers }: { blockers: Blocker[] }) {
  const { t } = useTranslation();
  const { openStep } = useWizard();

  if (blockers.length === 0) {
    return null;
  }
  return (
    <CardList tone="warning">
      {blockers.map(({ kind, title, step }) => (
        <ListRow
          key={step.zoneEntryId ?? kind}
          chevron
          leading={<AddPhotoTile tone="warning" icon={ICONS[kind]} />}
          title={title}
          subtitle={t(`wizard.blocker.${kind}Hint`)}
          onPress={() => openStep(step)}
        />
      ))}
    </CardList>
  );
}
