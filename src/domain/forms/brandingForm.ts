import { z } from 'zod';

import type { Branding } from '../entities/branding';
import {
  LANGUAGES,
  mediaReferenceSchema,
  type Language,
} from '../entities/fields';
import { addressField, legalTextField, shortTextField } from './formFields';

/** `default` applies to each language whose own text is empty. */
export const LEGAL_TEXT_VARIANTS = ['default', ...LANGUAGES] as const;

export type LegalTextVariant = (typeof LEGAL_TEXT_VARIANTS)[number];

export const brandingFormSchema = z.object({
  logo: mediaReferenceSchema.nullable(),
  companyName: shortTextField,
  contactText: addressField,
  legalTexts: z.record(
    z.enum(LEGAL_TEXT_VARIANTS),
    z.object({ termsText: legalTextField, legalNoticesText: legalTextField }),
  ),
});

export type BrandingFormValues = z.infer<typeof brandingFormSchema>;

type BrandingDetails = Pick<
  Branding,
  | 'logo'
  | 'companyName'
  | 'contactText'
  | 'termsText'
  | 'legalNoticesText'
  | 'translations'
>;

/** Shows `standardNotices` as editable text while `branding` has no notices of its own. */
export function toBrandingFormValues(
  branding: BrandingDetails,
  standardNotices: string,
): BrandingFormValues {
  function getTranslation(language: Language) {
    const translation = branding.translations.find(
      item => item.language === language,
    );
    return {
      termsText: translation?.termsText ?? '',
      legalNoticesText: translation?.legalNoticesText ?? '',
    };
  }

  return {
    logo: branding.logo,
    companyName: branding.companyName,
    contactText: branding.contactText,
    legalTexts: {
      default: {
        termsText: branding.termsText,
        legalNoticesText: branding.legalNoticesText ?? standardNotices,
      },
      en: getTranslation('en'),
      fr: getTranslation('fr'),
      de: getTranslation('de'),
    },
  };
}

/** Unedited `standardNotices` become null, so that each report gets them in its own language. */
export function toBrandingDetails(
  { legalTexts, ...company }: BrandingFormValues,
  standardNotices: string,
): BrandingDetails {
  const { termsText, legalNoticesText } = legalTexts.default;
  return {
    ...company,
    termsText,
    legalNoticesText:
      legalNoticesText === standardNotices ? null : legalNoticesText,
    translations: LANGUAGES.map(language => ({
      language,
      ...legalTexts[language],
    })).filter(item => item.termsText || item.legalNoticesText),
  };
}
