import { useTranslation } from 'react-i18next';

import type { Addendum } from '../../../domain/entities/addendum';
import { CardList } from '../../../shared/components/CardList';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { AddendumRow } from './AddendumRow';

export function AddendumList({ addenda }: { addenda: Addendum[] }) {
  const { t } = useTranslation();

  if (addenda.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('reports.addenda.title')} />
      <CardList>
        {addenda.map(addendum => (
          <AddendumRow key={addendum.id} addendum={addendum} />
        ))}
      </CardList>
    </>
  );
}
