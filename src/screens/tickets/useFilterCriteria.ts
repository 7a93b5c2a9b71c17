import {getRecordLabel} from '../../domain/records';
import type {ListedRecord} from '../../domain/records';
import type {TicketFilter} from '../../domain/ticketFilter';
import {formatPriorities} from '../../domain/ticketPriority';
import {useRecord} from '../../hooks/useRecords';
import {formatDateRange} from '../../utils/dates';

interface FilterCriterion {
  name: 'priority' | 'assignee' | 'site' | 'category' | 'asset' | 'created';
  label: string;
  /** The criterion refers to a deleted record or a removed member. */
  isMissing?: boolean;
  /** The change to the filter that removes this criterion. */
  removalPatch: Partial<TicketFilter>;
}

function describeReference(
  recordId: string | null,
  record: ListedRecord | undefined,
  missingLabel: string,
): Pick<FilterCriterion, 'label' | 'isMissing'> {
  if (recordId === null) {
    return {label: ''};
  }
  if (!record) {
    return {label: missingLabel, isMissing: true};
  }
  return 'removedAt' in record && record.removedAt !== null
    ? {label: `${record.displayName} (former member)`, isMissing: true}
    : {label: getRecordLabel(record)};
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
      label: formatPriorities(priorities),
      removalPatch: {priorities: []},
    },
    {
      name: 'assignee',
      ...describeReference(assigneeId, assignee, 'Former member'),
      removalPatch: {assigneeId: null},
    },
    {
      name: 'site',
      ...describeReference(siteId, site, 'Deleted site'),
      removalPatch: {siteId: null},
    },
    {
      name: 'category',
      ...describeReference(categoryId, category, 'Deleted category'),
      removalPatch: {categoryId: null},
    },
    {
      name: 'asset',
      ...describeReference(assetId, asset, 'Deleted asset'),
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
