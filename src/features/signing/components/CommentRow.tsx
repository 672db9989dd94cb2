import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '../../../domain/entities/report';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { useServices } from '../../../shared/contexts';
import { AutosaveTextField } from '../../../shared/forms/AutosaveTextField';
import { useSheet } from '../../../shared/hooks/useSheet';

export function CommentRow({ document }: { document: ReportDocument }) {
  const { t } = useTranslation();
  const { inspection } = useServices();
  const { openSheet, sheetProps } = useSheet();
  const comment = document.renterComment.trim();

  return (
    <>
      <ListRow
        chevron
        icon="comment-text-outline"
        title={comment ? t('signing.comment.label') : t('signing.comment.add')}
        subtitle={comment}
        onPress={openSheet}
      />
      <Sheet
        {...sheetProps}
        title={t('signing.comment.title')}
        footer={
          <Button label={t('common.done')} onPress={sheetProps.onClose} />
        }
      >
        <AutosaveTextField
          autoFocus
          multiline
          hideLabel
          label={t('signing.comment.label')}
          placeholder={t('signing.comment.placeholder')}
          hint={t('signing.comment.hint')}
          maxLength={MAX_NOTE_LENGTH}
          storedText={document.renterComment}
          onSave={renterComment =>
            inspection.updateFields(document.reportId, { renterComment })
          }
        />
      </Sheet>
    </>
  );
}
