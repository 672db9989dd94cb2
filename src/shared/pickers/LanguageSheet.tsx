import { LANGUAGES, type Language } from '../../domain/entities/fields';
import { LANGUAGE_NAMES } from '../../i18n';
import { OptionSheet } from '../components/OptionSheet';
import type { SheetVisibility } from '../hooks/useSheetResult';

export const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

interface LanguageSheetProps extends SheetVisibility {
  title: string;
  value: Language;
  onSelect: (language: Language) => void;
}

export function LanguageSheet(props: LanguageSheetProps) {
  return <OptionSheet {...props} options={LANGUAGE_OPTIONS} />;
}
