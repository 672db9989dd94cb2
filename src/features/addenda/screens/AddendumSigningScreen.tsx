import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SignatureStep } from '../../../shared/signature/SignatureStep';
import { SignerNameRow } from '../../../shared/signature/SignerNameRow';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AddendumFindings } from '../components/AddendumFindings';
import { useAddendumSigning } from '../hooks/useAddendumSigning';

export function AddendumSigningScreen({
  navigation,
  route,
}: ScreenProps<'AddendumSigning'>) {
  const { t } = useTranslation();
  const { query, signAddendum } = useAddendumSigning(route.params.reportId);
  const [editedName, setEditedName] = useState<string | null>(null);
  const title = t('addenda.signing.title');

  return (
    <QueryScreen query={query} title={title}>
      {({ content, defaultSignerName }) => {
        const signerName = editedName ?? defaultSignerName;
        const subtitle = joinParts([
          t('domain.addendum'),
          content.vehicle.name,
        ]);
        return (
          <SignatureStep
            header={
              <ScreenHeader
                title={title}
                subtitle={subtitle}
                onBack={navigation.goBack}
              />
            }
            signerName={signerName}
            submitLabel={t('addenda.signing.sign')}
            lockMessage={t('addenda.signing.locked')}
            onSign={imageBase64 => signAddendum({ signerName, imageBase64 })}
          >
            <SignerNameRow
              signerName={signerName}
              role={t('pdf.addendum.author')}
              onChange={setEditedName}
            />
            <AddendumFindings content={content} />
          </SignatureStep>
        );
      }}
    </QueryScreen>
  );
}
