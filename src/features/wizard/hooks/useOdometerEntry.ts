import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { odometerField } from '../../../domain/forms/formFields';
import { applyOdometerEdit } from '../../../domain/odometerEntry';
import { formatKilometres, formatNumber } from '../../../i18n/numberFormat';
import { useEditRebase } from '../../../shared/forms/useEditRebase';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useDraft } from './useDraft';
import { useDraftField } from './useDraftField';

export interface OdometerEntry {
  text: string;
  /** Null unless the text is a reading that the report accepts. */
  validKm: number | null;
  isBelowCheckin: boolean;
  /** Null while further digits could still make the reading valid. */
  visibleError: string | null;
  changeText: (text: string) => void;
  revealError: () => void;
}

export function useOdometerEntry(): OdometerEntry {
  const { t } = useTranslation();
  const language = useLanguage();
  const minKm = useDraft(({ document }) => document.checkin?.odometerKm ?? 0);
  const [odometerKm, setOdometerKm] = useDraftField('odometerKm');
  const [typedText, setTypedText] = useState('');
  const [isComplete, setIsComplete] = useState(odometerKm !== null);
  const isBelowCheckin = odometerKm !== null && odometerKm < minKm;
  const text =
    odometerKm === null ? typedText : formatNumber(odometerKm, language);
  const rebaseEdit = useEditRebase(text);

  function changeText(editedText: string): void {
    const nextText = applyOdometerEdit(text, rebaseEdit(editedText));
    setTypedText(nextText);
    setOdometerKm(odometerField.safeParse(nextText).data ?? null);
    setIsComplete(false);
  }

  function getVisibleError(): string | null {
    if (odometerKm === null) {
      const issue = odometerField.safeParse(typedText).error?.issues[0];
      return issue && (isComplete || typedText !== '')
        ? t(issue.message, { defaultValue: t('common.invalidValue') })
        : null;
    }
    const hasAllDigits = String(odometerKm).length >= String(minKm).length;
    return isBelowCheckin && (isComplete || hasAllDigits)
      ? t('wizard.readings.belowCheckin', {
          reading: formatKilometres(minKm, language),
        })
      : null;
  }

  return {
    text,
    validKm: isBelowCheckin ? null : odometerKm,
    isBelowCheckin,
    visibleError: getVisibleError(),
    changeText,
    revealError: () => setIsComplete(true),
  };
}
