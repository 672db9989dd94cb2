import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import type { RentalDetails } from '../../../services/rentalService';
import { CardList } from '../../../shared/components/CardList';
import { DestructiveRow } from '../../../shared/components/DestructiveRow';
import { useServices } from '../../../shared/contexts';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useToast } from '../../../shared/hooks/useToast';
import { ExportEvidenceRow } from '../../../shared/report/ExportEvidenceRow';

export function RentalActions({ details }: { details: RentalDetails }) {
  const { t } = useTranslation();
  const { rentals } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { rental, status, renter, reports } = details;
  const name = renter?.fullName ?? t('domain.renter');
  const hasReport = reports.length > 0;
  const hasSignedReport = reports.some(report => report.status !== 'draft');

  async function cancelRental(): Promise<void> {
    await rentals.cancelRental(rental.id);
    showToast(t('rentals.cancel.done'));
  }

  async function deleteRental(): Promise<void> {
    await rentals.deleteRental(rental.id);
    showToast(t('rentals.delete.done'));
    navigation.goBack();
  }

  return (
    <CardList>
      {hasSignedReport && <ExportEvidenceRow rentalId={rental.id} />}
      {(status === 'planned' || status === 'active') && (
        <DestructiveRow
          label={t('rentals.cancel.action')}
          icon="calendar-remove-outline"
          refusal={
            hasSignedReport && {
              title: t('rentals.cancel.refusalTitle'),
              message: t('rentals.cancel.refusal'),
            }
          }
          confirmation={{
            title: t('rentals.cancel.title', { name }),
            message: joinParts(
              [
                t('rentals.cancel.message'),
                hasReport && t('rentals.cancel.draftKept'),
              ],
              ' ',
            ),
            confirmLabel: t('rentals.cancel.confirm'),
            cancelLabel: t('rentals.cancel.keep'),
          }}
          onConfirm={cancelRental}
        />
      )}
      <DestructiveRow
        label={t('rentals.delete.action')}
        refusal={
          hasReport && {
            title: t('rentals.delete.refusalTitle'),
            message: hasSignedReport
              ? t('rentals.delete.refusalSigned')
              : t('rentals.delete.refusalDraft'),
          }
        }
        confirmation={{
          title: t('rentals.delete.title', { name }),
          message: t('rentals.delete.message'),
          confirmLabel: t('common.delete'),
          cancelLabel: t('rentals.cancel.keep'),
        }}
        onConfirm={deleteRental}
      />
    </CardList>
  );
}
