import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../../domain/entities/fields';
import type { ReportDocument } from '../../../domain/entities/report';
import type { DeclarationValues } from '../../../domain/forms/signingForms';
import type { SignatureInput } from '../../../services/media/captureService';
import type { DeclarationInput } from '../../../services/reports/signingService';
import { useServices } from '../../../shared/contexts';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useToast } from '../../../shared/hooks/useToast';
import type { StackRoutes } from '../../../shared/types/navigation';
import { useOwnerSignatureReset } from './useOwnerSignatureReset';
import { useReviewedDocument } from './useReviewedDocument';

type SigningStep =
  | { signer: 'owner' | 'renter' }
  | { signer: 'witness'; declaration: DeclarationValues };

type SheetName = 'handBack' | 'declaration';

export function useSigningFlow(document: ReportDocument) {
  const { reportId, ownerSignature } = document;
  const { t } = useTranslation();
  const showToast = useToast();
  const { signing } = useServices();
  const navigation = useStackNavigation();
  const [step, setStep] = useState<SigningStep>({
    signer: ownerSignature ? 'renter' : 'owner',
  });
  const [visibleSheetName, setVisibleSheetName] = useState<SheetName | null>(
    null,
  );
  const isLeavingAllowed = useRef(false);
  const { reviewedDocument, restartReview } = useReviewedDocument(document);

  // The screens underneath list other renters, so Back stops here once the phone has changed hands.
  usePreventRemove(step.signer !== 'owner', ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else if (step.signer === 'witness') {
      setStep({ signer: 'renter' });
    } else {
      setVisibleSheetName('handBack');
    }
  });

  useOwnerSignatureReset(ownerSignature !== null, () => {
    setVisibleSheetName(null);
    setStep({ signer: 'owner' });
    showToast(t('errors.reportChanged'), 'warning');
  });

  function showPdf(renterLanguage?: Language) {
    const params: StackRoutes['Pdf'] = {
      source: { kind: 'report', id: reportId },
      renterLanguage,
    };
    isLeavingAllowed.current = true;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Pdf', params }],
    });
  }

  /** After a refusal, the signer can accept the report that is now on screen. */
  function finishSigning(
    lock: Promise<void>,
    renterLanguage?: Language,
  ): Promise<void> {
    return lock.then(() => showPdf(renterLanguage)).finally(restartReview);
  }

  return {
    step,
    visibleSheetName,
    closeSheet: () => setVisibleSheetName(null),
    editDeclaration: () => setVisibleSheetName('declaration'),
    showOwnerStep: () => setStep({ signer: 'owner' }),
    showWitnessStep(declaration: DeclarationValues) {
      setVisibleSheetName(null);
      setStep({ signer: 'witness', declaration });
    },
    leaveSigning() {
      isLeavingAllowed.current = true;
      navigation.goBack();
    },
    async signAsOwner(input: SignatureInput) {
      await signing.signAsOwner(reportId, input);
      restartReview();
      setStep({ signer: 'renter' });
    },
    signAsRenter: (imageBase64: string | null) =>
      finishSigning(
        signing.signAsRenter(reportId, imageBase64, reviewedDocument),
        document.language,
      ),
    signAsWitness: (input: DeclarationInput) =>
      finishSigning(signing.signDeclaration(reportId, input, reviewedDocument)),
  };
}
