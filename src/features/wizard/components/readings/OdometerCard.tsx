import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { MAX_IDENTIFIER_LENGTH } from '../../../../domain/limits';
import { describeOdometerCorrection } from '../../../../i18n/entryText';
import { formatKilometres } from '../../../../i18n/numberFormat';
import { Card } from '../../../../shared/components/Card';
import { IconButton } from '../../../../shared/components/IconButton';
import { Notice } from '../../../../shared/components/Notice';
import { SectionHeader } from '../../../../shared/components/SectionHeader';
import { TextField } from '../../../../shared/components/TextField';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../../shared/hooks/useStackNavigation';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useDraft } from '../../hooks/useDraft';
import type { OdometerEntry } from '../../hooks/useOdometerEntry';
import { useWizard } from '../../hooks/useWizard';
import { DraftPhotos } from '../DraftPhotos';
import { CorrectCheckinButton } from './CorrectCheckinButton';

export function OdometerCard({ odometer }: { odometer: OdometerEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const navigation = useStackNavigation();
  const { reportId } = useWizard();
  const { checkin, lastReadingKm, photos, utcOffsetMinutes } = useDraft(
    details => ({
      checkin: details.document.checkin,
      lastReadingKm: details.lastReadingKm,
      photos: details.document.photos.filter(({ kind }) => kind === 'odometer'),
      utcOffsetMinutes: details.document.utcOffsetMinutes,
    }),
  );
  const correction = describeOdometerCorrection(checkin, {
    t,
    language,
    utcOffsetMinutes,
  });
  const lastReading =
    lastReadingKm === null
      ? undefined
      : t(checkin ? 'wizard.valueAtCheckin' : 'wizard.readings.lastReading', {
          value: formatKilometres(lastReadingKm, language),
        });
  const distance =
    checkin && odometer.validKm !== null
      ? t('wizard.readings.driven', {
          distance: formatKilometres(
            odometer.validKm - checkin.odometerKm,
            language,
          ),
        })
      : undefined;

  function openCamera() {
    Keyboard.dismiss();
    navigation.navigate('Capture', {
      owner: { kind: 'draft', reportId },
      target: { kind: 'odometer' },
      title: t('wizard.readings.dashboard'),
    });
  }

  return (
    <Card>
      <SectionHeader title={t('domain.odometer')} detail={lastReading} />
      <TextField
        hideLabel
        label={t('domain.odometer')}
        variant="reading"
        suffix="km"
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="off"
        autoFocus={odometer.validKm === null}
        maxLength={MAX_IDENTIFIER_LENGTH}
        value={odometer.text}
        onChangeText={odometer.changeText}
        onSubmitEditing={odometer.revealError}
        error={odometer.visibleError}
        hint={distance}
        accessory={
          <IconButton
            icon="camera-plus-outline"
            accessibilityLabel={t('wizard.readings.addDashboardPhoto')}
            onPress={openCamera}
            style={styles.cameraButton}
          />
        }
      />
      {checkin && odometer.isBelowCheckin && odometer.visibleError !== null && (
        <CorrectCheckinButton checkinReportId={checkin.reportId} />
      )}
      {correction !== null && <Notice message={correction} />}
      <DraftPhotos
        photos={photos}
        subjectName={t('wizard.readings.dashboard')}
      />
    </Card>
  );
}

function createStyles({ radius }: Theme) {
  return StyleSheet.create({
    cameraButton: { width: 52, height: 66, borderRadius: radius.field },
  });
}
