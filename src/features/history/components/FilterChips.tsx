import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { Language } from '../../../domain/entities/fields';
import type { ReportType } from '../../../domain/entities/report';
import { joinParts } from '../../../domain/text';
import { formatCalendarDate } from '../../../i18n/dateFormat';
import { findHandoverHint } from '../../../i18n/domainText';
import { Chip } from '../../../shared/components/Chip';
import {
  DateRangeSheet,
  type DateRange,
} from '../../../shared/components/DateRangeSheet';
import {
  OptionSheet,
  type SheetOption,
} from '../../../shared/components/OptionSheet';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import type { SheetVisibility } from '../../../shared/hooks/useSheetResult';
import { RenterSheet } from '../../../shared/pickers/RenterSheet';
import { VehicleSheet } from '../../../shared/pickers/VehicleSheet';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import type { HistoryFilters } from '../hooks/useHistory';

type FilterName = keyof HistoryFilters;

interface FilterChipsProps {
  filters: HistoryFilters;
  today: string;
  onChange: (changes: Partial<HistoryFilters>) => void;
}

export function FilterChips({ filters, today, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);

  function openSheet(name: FilterName) {
    Keyboard.dismiss();
    setOpenFilter(name);
  }

  function getSheetProps(name: FilterName): SheetVisibility {
    return { visible: openFilter === name, onClose: () => setOpenFilter(null) };
  }

  function renderChip(name: FilterName, selection?: string | null) {
    const title = t(`history.filter.${name}`);
    return (
      <View style={styles.chip}>
        <Chip
          variant="dropdown"
          label={selection ?? title}
          accessibilityLabel={joinParts([title, selection], ', ')}
          selected={!!selection}
          onPress={() => openSheet(name)}
        />
      </View>
    );
  }

  function buildTypeOption(reportType: ReportType): SheetOption<ReportType> {
    return {
      value: reportType,
      label: t(`domain.reportType.${reportType}`),
      description: findHandoverHint(reportType, t),
    };
  }

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {renderChip('vehicle', filters.vehicle?.name)}
        {renderChip('renter', filters.renter?.fullName)}
        {renderChip(
          'type',
          filters.type && t(`domain.reportType.${filters.type}`),
        )}
        {renderChip(
          'dates',
          filters.dates && formatDateRange(filters.dates, language),
        )}
      </ScrollView>
      <VehicleSheet
        {...getSheetProps('vehicle')}
        includesArchived
        value={filters.vehicle?.id}
        onSelect={vehicle => onChange({ vehicle })}
        action={{
          label: t('history.allVehicles'),
          onPress: () => onChange({ vehicle: null }),
        }}
      />
      <RenterSheet
        {...getSheetProps('renter')}
        value={filters.renter?.id}
        onSelect={renter => onChange({ renter })}
        action={{
          label: t('history.allRenters'),
          onPress: () => onChange({ renter: null }),
        }}
      />
      <OptionSheet<ReportType | null>
        {...getSheetProps('type')}
        title={t('history.filter.type')}
        options={[
          { value: null, label: t('history.allTypes') },
          buildTypeOption('checkin'),
          buildTypeOption('checkout'),
        ]}
        value={filters.type}
        onSelect={type => onChange({ type })}
      />
      <DateRangeSheet
        {...getSheetProps('dates')}
        title={t('history.filter.dates')}
        today={today}
        value={filters.dates}
        onSelect={dates => onChange({ dates })}
      />
    </View>
  );
}

function formatDateRange(
  { startDate, endDate }: DateRange,
  language: Language,
): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates
    .map(date => formatCalendarDate(date, 'shortDayMonth', language))
    .join(' – ');
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    // The chips scroll under the header's gutters, and their touch targets provide the vertical gaps.
    container: {
      marginHorizontal: -spacing.gutter,
      marginVertical: -spacing.xs,
    },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    chip: { maxWidth: 220 },
  });
}
