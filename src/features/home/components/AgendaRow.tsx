import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../shared/components/CardList';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { ReportRow } from '../../../shared/lists/ReportRow';
import type { AgendaItem } from '../agendaItems';
import { DraftCard } from './DraftCard';
import { FirstSyncCard } from './FirstSyncCard';
import { HandoverCard } from './HandoverCard';
import { QuietDay } from './QuietDay';
import { SetupCard } from './SetupCard';

export function AgendaRow({ item }: { item: AgendaItem }): ReactElement {
  const { t } = useTranslation();

  switch (item.kind) {
    case 'heading':
      return (
        <SectionHeader
          title={t(`home.section.${item.section}`, { count: item.itemCount })}
          tone={item.section === 'overdue' ? 'danger' : undefined}
        />
      );
    case 'handover':
      return <HandoverCard handover={item.handover} />;
    case 'draft':
      return <DraftCard draft={item.report} />;
    case 'unsent':
      return (
        <CardList>
          <ReportRow report={item.report} />
        </CardList>
      );
    case 'setup':
      return <SetupCard nextStep={item.step} hasDueWork={item.hasDueWork} />;
    case 'quietDay':
      return <QuietDay hasUpcoming={item.hasUpcoming} />;
    case 'firstSync':
      return <FirstSyncCard />;
  }
}
