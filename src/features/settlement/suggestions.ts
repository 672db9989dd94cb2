import {
  listChargeableChanges,
  listRestorableCharges,
  type ChargeableChange,
} from '../../domain/chargeSuggestions';
import type { Language } from '../../domain/entities/fields';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { joinParts } from '../../domain/text';
import { getTranslator } from '../../i18n';
import { translateZoneName } from '../../i18n/domainText';
import { describeLevel } from '../../i18n/entryText';
import { formatEighthsDifference } from '../../i18n/numberFormat';
import type { TextContext } from '../../i18n/textContext';
import type { ChargeInput } from '../../services/reports/inspectionService';
import type { ReportDetails } from '../../services/reports/reportService';

interface Suggestion {
  title: string;
  detail: string;
  charge: ChargeInput;
}

/** Lists the changes that have no line yet. Each `charge` is worded in the report's language. */
export function listSuggestions(
  { document, comparison }: ReportDetails,
  context: TextContext,
): Suggestion[] {
  const decidedLines = [
    ...document.charges,
    ...listRestorableCharges(document).map(({ proposal }) => proposal),
  ];
  const hasLine = ({ kind, description }: ChargeInput): boolean =>
    decidedLines.some(
      line => line.kind === kind && line.description.startsWith(description),
    );

  return (comparison ? listChargeableChanges(comparison) : [])
    .map(change => ({
      title: joinParts([
        context.t(`domain.chargeKind.${change.kind}`),
        getSubject(change, context.language),
      ]),
      detail: getDetail(change, context),
      charge: buildCharge(change, document.language),
    }))
    .filter(({ charge }) => !hasLine(charge));
}

function buildCharge(
  change: ChargeableChange,
  language: Language,
): ChargeInput {
  const { kind } = change;
  return {
    id: kind === 'fuel' ? kind : undefined,
    kind,
    description: getSubject(change, language).slice(0, MAX_NAME_LENGTH),
    amountCents: 0,
  };
}

function getSubject(change: ChargeableChange, language: Language): string {
  switch (change.kind) {
    case 'fuel':
      return '';
    case 'damage':
      return translateZoneName(change.name, language);
    case 'equipment':
      return joinParts([change.name, change.lostCount], ' × ');
    case 'cleaning':
      return getTranslator(language)(`settlement.cleaning.${change.levelKind}`);
  }
}

function getDetail(change: ChargeableChange, context: TextContext): string {
  const { t } = context;
  switch (change.kind) {
    case 'fuel':
      return t('settlement.suggestion.fuel', {
        difference: formatEighthsDifference(change.differenceEighths),
      });
    case 'damage':
      return change.note.trim() || t('domain.zoneChange.newDamage');
    case 'equipment':
      return change.lostCount > 0
        ? t('pdf.equipment.missing', { count: change.lostCount })
        : t('domain.equipmentState.damaged');
    case 'cleaning':
      return t('settlement.suggestion.level', {
        before: describeLevel(change.level.before, context),
        after: describeLevel(change.level.after, context),
      });
  }
}
