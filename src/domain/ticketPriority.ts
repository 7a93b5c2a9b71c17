import type {Priority} from '../api/types';

/** In ascending order. */
export const PRIORITIES = ['low', 'normal', 'high', 'critical'] as const;

export const URGENT_PRIORITIES: Priority[] = ['high', 'critical'];

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  critical: 'Critical',
};

/** `High, Critical`, in ascending order. */
export function formatPriorities(priorities: readonly Priority[]): string {
  return PRIORITIES.filter(priority => priorities.includes(priority))
    .map(priority => PRIORITY_LABELS[priority])
    .join(', ');
}
