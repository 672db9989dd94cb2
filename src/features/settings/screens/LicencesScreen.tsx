import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { CardListItem } from '../../../shared/components/CardListItem';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Sheet } from '../../../shared/components/Sheet';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import type { ScreenProps } from '../../../shared/types/navigation';
import licences from '../licences.generated.json';

type LicensedComponent = (typeof licences.components)[number];

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const [selection, setSelection] = useState<LicensedComponent | null>(null);
  const paragraphs = selection && licences.texts[selection.textIndex];

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t('settings.licences.title')}
          subtitle={t('settings.licences.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <FlatList
        {...scrollProps}
        data={licences.components}
        windowSize={5}
        keyExtractor={({ name, textIndex }) => `${name}/${textIndex}`}
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={licences.components.length}>
            <ListRow
              chevron
              title={item.name}
              subtitle={item.licence}
              onPress={() => setSelection(item)}
            />
          </CardListItem>
        )}
      />
      <Sheet
        visible={selection !== null}
        onClose={() => setSelection(null)}
        title={selection?.name ?? ''}
        subtitle={selection?.licence}
      >
        {paragraphs?.map((paragraph, index) => (
          <AppText key={index} selectable variant="secondary">
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </Screen>
  );
}
