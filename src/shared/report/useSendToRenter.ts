import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignedRecord } from '../../domain/entities/records';
import { DomainError } from '../../domain/errors';
import { getOwnPdfTarget } from '../../services/pdf/pdfTarget';
import { useServices } from '../contexts';
import { useAction } from '../hooks/useAction';
import { useToast } from '../hooks/useToast';

/** On a weak signal, a differential that is waiting for downloads must not delay the mail for longer. */
const PDF_BUILD_TIMEOUT_MS = 20_000;

export function useSendToRenter(record: SignedRecord) {
  const { t } = useTranslation();
  const { pdfs, renters, sharing } = useServices();
  const showToast = useToast();
  const [wasMailOpened, setWasMailOpened] = useState(false);
  const [isDifferentialOmitted, setIsDifferentialOmitted] = useState(false);
  /** The renter's empty or invalid address, while the user is asked for another. */
  const [invalidEmail, setInvalidEmail] = useState<string | null>(null);
  const target = getOwnPdfTarget(record);
  const renterId = record.signedContent.renter.id;

  const send = useAction(async (newEmail?: string) => {
    if (newEmail) {
      await renters.updateRenter(renterId, { email: newEmail });
    }
    const hasAllPdfs = await pdfs.completePdfs(record, PDF_BUILD_TIMEOUT_MS);
    try {
      await sharing.composeRenterMail(target);
      setWasMailOpened(true);
      setIsDifferentialOmitted(!hasAllPdfs);
    } catch (error) {
      if (
        error instanceof DomainError &&
        error.code === 'renterEmailRequired'
      ) {
        setInvalidEmail((await renters.getRenter(renterId)).renter.email);
      } else {
        throw error;
      }
    }
  });

  const { runAction: markAsSent } = useAction(async () => {
    await sharing.markAsSent(target);
    showToast(t('reports.send.marked'));
  });

  return {
    sendMail: send.runAction,
    isSending: send.isRunning,
    isDifferentialOmitted,
    needsConfirmation: wasMailOpened && record.sentAt === null,
    dismissConfirmation: () => setWasMailOpened(false),
    markAsSent,
    emailSheetProps: {
      visible: invalidEmail !== null,
      initialEmail: invalidEmail ?? '',
      onClose: () => setInvalidEmail(null),
      onSubmit: send.runAction,
    },
  };
}
