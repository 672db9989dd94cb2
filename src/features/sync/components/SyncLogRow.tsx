import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  SyncLogEntry,
  SyncSubject,
  SyncSubjectKind,
} from '../../../domain/syncLog';
import { joinParts } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useServices, useSyncStatus } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

const SUBJECT_ICONS: Record<SyncSubjectKind, IconName> = {
  branding: 'palette-outline',
  logo: 'image-outline',
  vehicle: 'rv-truck',
  zone: 'selection',
  equipmentItem: 'toolbox-outline',
  renter: 'account-outline',
  rental: 'calendar-range',
  checkin: 'arrow-top-right',
  checkout: 'arrow-bottom-left',
  addendum: 'note-plus-outline',
  photo: 'camera-outline',
  odometerPhoto: 'speedometer',
  signature: 'draw',
  cover: 'image-outline',
  pdf: 'file-document-outline',
  differentialPdf: 'compare',
};

interface SyncLogRowProps {
  entry: SyncLogEntry;
  canRetry: boolean;
}

export function SyncLogRow({ entry, canRetry }: SyncLogRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { sync } = useServices();
  const { formatTime } = useDeviceTime();
  const { runAction, isRunning } = useAction(() =>
    entry.canDismiss ? sync.dismissOp(entry.id) : sync.retryOp(entry.id),
  );
  const uploadFraction = useSyncStatus(({ upload }) =>
    upload?.mediaId === entry.entityId ? upload.fraction : null,
  );
  const { subject, state, failureReason, nextAttemptAt } = entry;
  const title = describeSubject(subject, t);
  const hasAction = entry.canDismiss || (canRetry && failureReason !== null);
  const actionLabel = entry.canDismiss ? t('sync.dismiss') : t('sync.retry');

  function describeState(): string {
    if (uploadFraction !== null) {
      return t('sync.state.uploading', {
        percent: Math.round(uploadFraction * 100),
      });
    }
    const stateText =
      state === 'retrying' && nextAttemptAt
        ? t('sync.state.retryingAt', {
            time: formatTime(nextAttemptAt, 'time'),
          })
        : t(`sync.state.${state}`);
    return joinParts([
      stateText,
      failureReason && t(`sync.reason.${failureReason}`),
    ]);
  }

  return (
    <ListRow
      icon={
        state === 'failed'
          ? 'alert-circle-outline'
          : SUBJECT_ICONS[subject.kind]
      }
      tone={state === 'failed' ? 'danger' : undefined}
      title={entry.isDeletion ? t('sync.deletion', { title }) : title}
      control={
        hasAction && (
          <Button
            variant="text"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}, ${title}`}
            busy={isRunning}
            onPress={runAction}
          />
        )
      }
    >
      <View style={styles.state}>
        <AppText variant="secondary">{describeState()}</AppText>
        {uploadFraction !== null && (
          <ProgressBar accessibilityLabel={title} fraction={uploadFraction} />
        )}
      </View>
    </ListRow>
  );
}

/** `Photo of Rear, Horizon 600`. */
function describeSubject(
  { kind, name, vehicleName }: SyncSubject,
  t: TFunction,
): string {
  const parts =
    kind === 'photo' && name
      ? [t('sync.photoOf', { name })]
      : [t(`sync.subject.${kind}`), name];
  return joinParts([...parts, vehicleName], ', ');
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ state: { gap: spacing.xs } });
}
