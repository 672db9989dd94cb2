import type { Addendum } from '../../../domain/entities/addendum';
import { formatTimestamp } from '../../../i18n/dateFormat';
import { translateZoneName } from '../../../i18n/domainText';
import { ListRow } from '../../../shared/components/ListRow';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useTextContext } from '../../../shared/report/useTextContext';

export function AddendumRow({ addendum }: { addendum: Addendum }) {
  const navigation = useStackNavigation();
  const context = useTextContext(addendum.signedContent);
  const { signedAt, text, damagedZone } = addendum.signedContent;

  return (
    <ListRow
      title={formatTimestamp(signedAt, 'shortDateTime', context)}
      subtitle={text}
      trailing={
        damagedZone && (
          <ZoneStatusPill
            status="newDamage"
            label={translateZoneName(
              damagedZone.zoneNameSnapshot,
              context.language,
            )}
          />
        )
      }
      chevron
      onPress={() =>
        navigation.navigate('Addendum', { addendumId: addendum.id })
      }
    />
  );
}
