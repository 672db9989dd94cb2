import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findOdometerWarning } from '../../../../domain/signingRules';
import { Notice } from '../../../../shared/components/Notice';
import { useSheet } from '../../../../shared/hooks/useSheet';
import { useStackNavigation } from '../../../../shared/hooks/useStackNavigation';
import type { Blocker } from '../../hooks/useBlockers';
import { useDraft } from '../../hooks/useDraft';
import { useWizard } from '../../hooks/useWizard';
import { useZones } from '../../hooks/useZones';
import { StepFooter } from '../StepFooter';
import { OdometerWarningSheet } from './OdometerWarningSheet';

interface ReviewFooterProps {
  blockers: Blocker[];
  onBlocked: () => void;
}

/** Sign stays enabled while there are `blockers`, so that pressing it can name the first. */
export function ReviewFooter({ blockers, onBlocked }: ReviewFooterProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { reportId, openStep } = useWizard();
  const lastZone = useZones().at(-1);
  const [wasSignPressed, setWasSignPressed] = useState(false);
  const { openSheet, sheetProps } = useSheet();
  const warning = useDraft(
    ({ document: { type, odometerKm }, lastReadingKm }) => {
      if (odometerKm === null || lastReadingKm === null) {
        return null;
      }
      const kind = findOdometerWarning(type, odometerKm, lastReadingKm);
      return kind && { kind, odometerKm, lastReadingKm };
    },
  );
  const [firstBlocker] = blockers;

  function openSigning() {
    navigation.navigate('Signing', { reportId });
  }

  function requestSigning() {
    setWasSignPressed(true);
    if (firstBlocker) {
      onBlocked();
    } else if (warning) {
      openSheet();
    } else {
      openSigning();
    }
  }

  return (
    <>
      {wasSignPressed && firstBlocker && (
        <Notice
          tone="danger"
          message={t('wizard.review.cannotSign', {
            reason: firstBlocker.title,
          })}
        />
      )}
      <StepFooter
        onBack={() =>
          openStep(
            lastZone
              ? { name: 'camera', zoneEntryId: lastZone.id }
              : { name: 'readings' },
          )
        }
        action={{
          label: t('wizard.review.sign'),
          icon: 'draw',
          onPress: requestSigning,
        }}
      />
      {warning && (
        <OdometerWarningSheet
          {...warning}
          {...sheetProps}
          onConfirm={openSigning}
        />
      )}
    </>
  );
}
