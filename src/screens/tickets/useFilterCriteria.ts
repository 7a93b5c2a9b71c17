import {getRecordName} from '../../domain/records';
import type {ListedRecord} from '../../domain/records';
import type {TicketFilter} from '../../domain/ticketFilter';
import {PRIORITY_LABELS} from '../../domain/ticketPriority';
import {useRecord} from '../../hooks/useRecords';
import {formatDateRange} from '../../utils/dates';

export interface FilterCriterion {
  name: 'priority' | 'assignee' | 'site' | 'category' | 'asset' | 'created';
  label: string;
  /** The change to the filter that removes this criterion. */
  removalPatch: Partial<TicketFilter>;
}

function getReferenceLabel(
  recordId: string | null,
  record: ListedRecord | undefined,
  missingLabel: string,
): string {
  if (recordId === null) {
    return '';
  }
  return record ? getRecordName(record) : missingLabel;
}

/** Names the criteria that `filter` sets, apart from `text`, `statuses` and `unassigned`. */
export function useFilterCriteria(filter: TicketFilter): FilterCriterion[] {
  const {priorities, assigneeId, siteId, categoryId, assetId} = filter;
  const assignee = useRecord('members', assigneeId);
  const site = useRecord('sites', siteId);
  const category = useRecord('categories', categoryId);
  const asset = useRecord('assets', assetId);

  const criteria: FilterCriterion[] = [
    {
      name: 'priority',
      label: priorities.map(priority => PRIORITY_LABELS[priority]).join(', '),
      removalPatch: {priorities: []},
    },
    {
      name: 'assignee',
      label: getReferenceLabel(assigneeId, assignee, 'Former member'),
      removalPatch: {assigneeId: null},
    },
    {
      name: 'site',
      label: getReferenceLabel(siteId, site, 'Deleted site'),
      removalPatch: {siteId: null},
    },
    {
      name: 'category',
      label: getReferenceLabel(categoryId, category, 'Deleted category'),
      removalPatch: {categoryId: null},
    },
    {
      name: 'asset',
      label: getReferenceLabel(assetId, asset, 'Deleted asset'),
      removalPatch: {assetId: null},
    },
    {
      name: 'created',
      label: formatDateRange(filter.from, filter.to),
      removalPatch: {from: null, to: null},
    },
  ];
  return criteria.filter(({label}) => label !== '');
}
