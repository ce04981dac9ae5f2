import { useChecklistStore } from '../stores/checklistStore';
import type { Instance } from '../types';

export interface ChecklistStep {
  key: string;
  text: string;
  isTicked: boolean;
}

/** A step's key holds its text and the time of a rejection, so a changed step and a new attempt start unticked. */
export function useChecklist(instance: Instance): { steps: ChecklistStep[]; remainingCount: number } {
  const tickedKeys = useChecklistStore((state) => state.tickedKeys);
  const steps = (instance.steps ?? []).map((text, index) => {
    const key = [instance.id, instance.reviewedAt, index, text].join('|');
    return { key, text, isTicked: tickedKeys.includes(key) };
  });
  return { steps, remainingCount: steps.filter(({ isTicked }) => !isTicked).length };
}
