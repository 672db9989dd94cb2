import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  isAddendumDraftEmpty,
  type AddendumDraft,
} from '../../../domain/entities/addendum';
import type { ReportDocument } from '../../../domain/entities/report';
import { joinParts } from '../../../domain/text';
import { formatKilometres } from '../../../i18n/numberFormat';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { DestructiveRow } from '../../../shared/components/DestructiveRow';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SaveStatusPill } from '../../../shared/forms/SaveStatusPill';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useAddendumForm } from '../hooks/useAddendumForm';
import { DamagedZoneField } from './DamagedZoneField';
import { DraftPhotoGrid } from './DraftPhotoGrid';

interface AddendumFormProps {
  report: ReportDocument;
  draft: AddendumDraft;
}

export function AddendumForm({ report, draft }: AddendumFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { reportId, type, vehicle, zoneEntries, odometerKm } = report;
  const { control, openSigning, discardDraft } = useAddendumForm(
    reportId,
    draft,
  );
  const hasContent = !isAddendumDraftEmpty(draft);

  return (
    <Screen
      layout="form"
      header={
        <ScreenHeader
          title={t('domain.addendum')}
          subtitle={joinParts([t(`domain.reportType.${type}`), vehicle.name])}
          onClose={navigation.goBack}
          trailing={hasContent && <SaveStatusPill />}
        />
      }
      footer={
        <Button
          icon="draw"
          label={t('addenda.reviewAndSign')}
          onPress={openSigning}
        />
      }
    >
      <Notice icon="lock-outline" message={t('addenda.introduction')} />
      <FormTextField
        control={control}
        name="text"
        label={t('addenda.text.label')}
        placeholder={t('addenda.text.placeholder')}
        multiline
      />
      <DraftPhotoGrid
        reportId={reportId}
        plate={vehicle.plate}
        photos={draft.photos}
      />
      <Controller
        control={control}
        name="damagedZoneId"
        render={({ field }) => (
          <DamagedZoneField
            zoneEntries={zoneEntries}
            zoneId={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="correctedOdometerKm"
        label={t('addenda.odometer.label')}
        hint={t('addenda.odometer.hint', {
          reading: formatKilometres(odometerKm ?? 0, language),
        })}
        suffix="km"
        inputMode="numeric"
        enterKeyHint="done"
      />
      {hasContent && (
        <CardList>
          <DestructiveRow
            label={t('common.discard')}
            confirmation={{
              title: t('addenda.discard.title'),
              message: t('addenda.discard.message'),
              confirmLabel: t('addenda.discard.confirm'),
              cancelLabel: t('common.keepEditing'),
            }}
            onConfirm={discardDraft}
          />
        </CardList>
      )}
    </Screen>
  );
}
