import {MultiChoiceList} from '../../../components/controls/MultiChoiceList';
import {createOptions} from '../../../components/controls/Option';
import {SingleChoiceList} from '../../../components/controls/SingleChoiceList';
import {createChoiceSection} from '../../../components/sheets/createChoiceSection';
import type {FilterSection} from '../../../components/sheets/ListFilterSheet';
import {PRIORITY_LABELS} from '../../../domain/ticketPriority';
import {TICKET_SORT_LABELS} from '../../../domain/ticketSort';
import {DEFAULT_TICKET_LIST_VIEW} from '../../../hooks/useTicketListView';
import type {TicketListView} from '../../../hooks/useTicketListView';
import {
  useCategoryOptions,
  useMemberOptions,
  useSiteOptions,
} from '../../pickers/recordOptions';
import type {RecordOption} from '../../pickers/recordOptions';
import {createAssigneeChoice} from '../assigneeChoice';
import {CreatedPane} from './CreatedPane';

type TicketFilterSection = FilterSection<TicketListView>;

const PRIORITY_SECTION: TicketFilterSection = {
  title: 'Priority',
  isActive: view => view.priorities.length > 0,
  renderPane: (view, updateView) => (
    <MultiChoiceList
      options={createOptions(PRIORITY_LABELS).reverse()}
      values={view.priorities}
      onChange={priorities => updateView({priorities})}
    />
  ),
};

const CREATED_SECTION: TicketFilterSection = {
  title: 'Created',
  isActive: view => view.from !== null || view.to !== null,
  renderPane: (view, updateView) => (
    <CreatedPane view={view} updateView={updateView} />
  ),
};

const SORT_SECTION: TicketFilterSection = {
  title: 'Sort by',
  isActive: view => view.sortOrder !== DEFAULT_TICKET_LIST_VIEW.sortOrder,
  renderPane: (view, updateView) => (
    <SingleChoiceList
      options={createOptions(TICKET_SORT_LABELS)}
      value={view.sortOrder}
      onChange={sortOrder => sortOrder && updateView({sortOrder})}
    />
  ),
};

function createAssigneeSection(options: RecordOption[]): TicketFilterSection {
  return {
    title: 'Assignee',
    isActive: view => view.assigneeId !== null || view.unassigned,
    renderPane: (view, updateView) => (
      <SingleChoiceList {...createAssigneeChoice(view, options, updateView)} />
    ),
  };
}

/** The pane is narrow, so only an archived record keeps the description that says so. */
function shortenOptions(options: RecordOption[]): RecordOption[] {
  return options.map(option =>
    option.isArchived ? option : {value: option.value, label: option.label},
  );
}

export function useFilterSections(): TicketFilterSection[] {
  const memberOptions = shortenOptions(useMemberOptions());
  const siteOptions = shortenOptions(useSiteOptions());
  const categoryOptions = useCategoryOptions('ticket');
  return [
    PRIORITY_SECTION,
    createAssigneeSection(memberOptions),
    createChoiceSection('Site', 'siteId', siteOptions),
    createChoiceSection('Category', 'categoryId', categoryOptions),
    CREATED_SECTION,
    SORT_SECTION,
  ];
}
