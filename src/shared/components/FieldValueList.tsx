import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { CardList } from './CardList';
import { KeyValueRow } from './KeyValueRow';

interface FieldValueListProps {
  rows: { label: string; value: string | number | null }[];
}

/** A record's fields, read-only. An empty field says so. */
export function FieldValueList({ rows }: FieldValueListProps) {
  const { t } = useTranslation();

  return (
    <CardList>
      {rows.map(({ label, value }) => (
        <KeyValueRow
          key={label}
          label={label}
          value={
            value || <AppText variant="secondary">{t('common.notSet')}</AppText>
          }
        />
      ))}
    </CardList>
  );
}
