import type { DraftContent } from '../../domain/entities/report';
import {
  PROPOSED_CHARGE_KINDS,
  type Charge,
  type EquipmentEntry,
  type EquipmentState,
  type LevelEntry,
  type ProposedChargeKind,
  type ZoneEntry,
} from '../../domain/entities/reportEntries';
import {
  applyEquipmentQuantity,
  applyEquipmentState,
  applyZoneOutcome,
  getZoneOutcome,
  updateById,
  type ZoneOutcome,
} from '../../domain/entryEdits';
import { assertRule } from '../../domain/errors';
import { MAX_CHARGE_COUNT } from '../../domain/limits';
import type { ServiceContext } from '../serviceContext';
import { createDraftEditor } from './draftEditor';

const MAX_STORED_CHARGE_COUNT = MAX_CHARGE_COUNT - PROPOSED_CHARGE_KINDS.length;

export type DraftFieldChanges = Partial<
  Pick<
    DraftContent,
    | 'startedAt'
    | 'odometerKm'
    | 'fuelEighths'
    | 'depositCents'
    | 'remarks'
    | 'legalNoticesText'
    | 'language'
    | 'renterComment'
  >
>;

/** Without `id`, the charge is a new line. */
export type ChargeInput = Pick<
  Charge,
  'kind' | 'description' | 'amountCents'
> & { id?: string };

/** The wizard's edits to a draft. Each is saved at once. */
export function createInspectionService(context: ServiceContext) {
  const { editDraft } = createDraftEditor(context);

  function updateFields(
    reportId: string,
    changes: DraftFieldChanges,
  ): Promise<void> {
    return editDraft(reportId, () => changes);
  }

  function setLevel(reportId: string, level: LevelEntry): Promise<void> {
    return editDraft(reportId, ({ levelEntries }) => ({
      levelEntries: levelEntries.map(entry =>
        entry.kind === level.kind ? level : entry,
      ),
    }));
  }

  function setZoneOutcome(
    reportId: string,
    zoneEntryId: string,
    outcome: ZoneOutcome,
  ): Promise<void> {
    return editZone(reportId, zoneEntryId, entry =>
      applyZoneOutcome(entry, outcome),
    );
  }

  /** "OK, next" and "Unchanged, next": keeps a chosen outcome, else records no change. */
  function confirmZone(reportId: string, zoneEntryId: string): Promise<void> {
    return editZone(reportId, zoneEntryId, entry =>
      getZoneOutcome(entry) ? entry : applyZoneOutcome(entry, 'unchanged'),
    );
  }

  function setZoneNote(
    reportId: string,
    zoneEntryId: string,
    note: string,
  ): Promise<void> {
    return editZone(reportId, zoneEntryId, entry => ({ ...entry, note }));
  }

  function setEquipmentState(
    reportId: string,
    equipmentEntryId: string,
    state: EquipmentState,
  ): Promise<void> {
    return editEquipment(reportId, equipmentEntryId, entry =>
      applyEquipmentState(entry, state),
    );
  }

  function setEquipmentQuantity(
    reportId: string,
    equipmentEntryId: string,
    qty: number,
  ): Promise<void> {
    return editEquipment(reportId, equipmentEntryId, entry =>
      applyEquipmentQuantity(entry, qty),
    );
  }

  /** Adds or replaces a line. An edited distance or fuel line stops following the readings. */
  function saveCharge(reportId: string, input: ChargeInput): Promise<void> {
    const id = input.id ?? context.adapters.random.createUuid();
    const charge: Charge = {
      ...input,
      id,
      quantity: null,
      unitPriceCents: null,
    };

    return editDraft(reportId, ({ charges, waivedChargeKinds }) => {
      if (charges.some(line => line.id === id)) {
        return { charges: updateById(charges, id, () => charge) };
      }
      assertRule(
        charges.length < MAX_STORED_CHARGE_COUNT,
        'chargeLimitReached',
        `draft ${reportId} already has ${charges.length} charges`,
      );
      return {
        charges: [...charges, charge],
        waivedChargeKinds: waivedChargeKinds.filter(kind => kind !== id),
      };
    });
  }

  function removeCharge(reportId: string, chargeId: string): Promise<void> {
    return editDraft(reportId, ({ charges, waivedChargeKinds }) => ({
      charges: charges.filter(charge => charge.id !== chargeId),
      waivedChargeKinds: PROPOSED_CHARGE_KINDS.filter(
        kind => kind === chargeId || waivedChargeKinds.includes(kind),
      ),
    }));
  }

  /** Makes an edited or removed distance or fuel line follow the readings again. */
  function restoreProposedCharge(
    reportId: string,
    kind: ProposedChargeKind,
  ): Promise<void> {
    return editDraft(reportId, ({ charges, waivedChargeKinds }) => ({
      charges: charges.filter(charge => charge.kind !== kind),
      waivedChargeKinds: waivedChargeKinds.filter(
        waivedKind => waivedKind !== kind,
      ),
    }));
  }

  function editZone(
    reportId: string,
    entryId: string,
    updateEntry: (entry: ZoneEntry) => ZoneEntry,
  ): Promise<void> {
    return editDraft(reportId, ({ zoneEntries }) => ({
      zoneEntries: updateById(zoneEntries, entryId, updateEntry),
    }));
  }

  function editEquipment(
    reportId: string,
    entryId: string,
    updateEntry: (entry: EquipmentEntry) => EquipmentEntry,
  ): Promise<void> {
    return editDraft(reportId, ({ equipmentEntries }) => ({
      equipmentEntries: updateById(equipmentEntries, entryId, updateEntry),
    }));
  }

  return {
    updateFields,
    setLevel,
    setZoneOutcome,
    confirmZone,
    setZoneNote,
    setEquipmentState,
    setEquipmentQuantity,
    saveCharge,
    removeCharge,
    restoreProposedCharge,
  };
}
