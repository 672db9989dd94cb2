import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WizardStep } from '../domain/wizardSteps';
import type { Services } from '../services/createServices';

export interface WizardStoreState {
  stepByReportId: Record<string, WizardStep>;
  saveStep: (reportId: string, step: WizardStep) => void;
  /** Removes the steps of reports that were signed or deleted, on any device. */
  pruneSteps: () => Promise<void>;
}

export type WizardStore = StoreApi<WizardStoreState>;

/** The step at which each draft resumes. `storage` is unencrypted, so a step holds ids only. */
export function createWizardStore(
  storage: StateStorage,
  drafts: Services['drafts'],
): WizardStore {
  return createStore<WizardStoreState>()(
    persist(
      (set, get) => ({
        stepByReportId: {},

        saveStep(reportId, step) {
          set({
            stepByReportId: { ...get().stepByReportId, [reportId]: step },
          });
        },

        async pruneSteps() {
          const reportIds = Object.keys(get().stepByReportId);
          if (reportIds.length === 0) {
            return;
          }
          const draftIds = await drafts.filterDraftIds(reportIds);
          const staleIds = reportIds.filter(id => !draftIds.includes(id));
          if (staleIds.length > 0) {
            const entries = Object.entries(get().stepByReportId).filter(
              ([id]) => !staleIds.includes(id),
            );
            set({ stepByReportId: Object.fromEntries(entries) });
          }
        },
      }),
      { name: 'wizard', storage: createJSONStorage(() => storage) },
    ),
  );
}
