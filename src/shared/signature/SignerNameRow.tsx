import { useTranslation } from 'react-i18next';

import { CardList } from '../components/CardList';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useSheet } from '../hooks/useSheet';
import { SignerNameSheet } from './SignerNameSheet';

interface SignerNameRowProps {
  signerName: string;
  role: string;
  onChange: (signerName: string) => void;
}

/** The name is edited in a sheet, because a small phone has no room for the keyboard and the pad. */
export function SignerNameRow({
  signerName,
  role,
  onChange,
}: SignerNameRowProps) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <CardList>
        <ListRow
          icon="account-outline"
          title={signerName}
          subtitle={role}
          accessibilityLabel={t('signing.signer.changeName', {
            name: signerName,
          })}
          trailing={<Icon name="pencil-outline" tone="primary" />}
          onPress={openSheet}
        />
      </CardList>
      <SignerNameSheet
        {...sheetProps}
        signerName={signerName}

        onSave={onChange}
      />
    </>
  );
}
