import { Image, StyleSheet, View } from 'react-native';

import { joinParts } from '../../domain/text';
import { formatTimestamp } from '../../i18n/dateFormat';
import type { Signer } from '../../i18n/signatureText';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { useMediaUri } from '../media/useMediaUri';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { CardHeading } from './CardHeading';
import { useTextContext } from './useTextContext';

interface SignerCardProps {
  signer: Signer;
  utcOffsetMinutes: number;
}

export function SignerCard({
  signer: { role, signature },
  utcOffsetMinutes,
}: SignerCardProps) {
  const context = useTextContext({ utcOffsetMinutes });
  const styles = useThemedStyles(createStyles);
  const { data: uri, isError } = useMediaUri(signature);
  const { t } = context;
  const time = formatTimestamp(signature.signedAt, 'dateTime', context);

  return (
    <Card>
      <View>
        <CardHeading title={signature.signerName} />
        <AppText variant="secondary">
          {joinParts([role, t('pdf.signedAt', { time })])}
        </AppText>
      </View>
      {isError ? (
        <Notice
          icon="cloud-off-outline"
          message={t('reports.signatureNotDownloaded')}
        />
      ) : (
        <View style={styles.paper}>
          {!!uri && (
            <Image
              accessible
              aria-label={t('pdf.signature')}
              source={{ uri }}
              resizeMode="contain"
              style={styles.image}
            />
          )}
        </View>
      )}
    </Card>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    paper: {
      height: 88,
      padding: spacing.sm,
      borderWidth: 1,
      borderColor: color.outline,
      borderRadius: radius.photo,
      backgroundColor: color.paper,
    },
    image: { flex: 1 },
  });
}
