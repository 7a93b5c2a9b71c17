import type {Option} from '../../components/controls/Option';
import type {SingleChoiceListProps} from '../../components/controls/SingleChoiceList';
import type {TicketFilter} from '../../domain/ticketFilter';

type AssigneeFilter = Pick<TicketFilter, 'assigneeId' | 'unassigned'>;

const UNASSIGNED_VALUE = 'unassigned';

/** Presents a filter's two assignee fields as one choice: anyone, nobody, or a member. */
export function createAssigneeChoice(
  filter: AssigneeFilter,
  memberOptions: readonly Option[],
  onChange: (filter: AssigneeFilter) => void,
): SingleChoiceListProps<string> {
  return {
    emptyLabel: 'Anyone',
    options: [{value: UNASSIGNED_VALUE, label: 'Unassigned'}, ...memberOptions],
    value: filter.unassigned ? UNASSIGNED_VALUE : filter.assigneeId,
    onChange(value) {
      const unassigned = value === UNASSIGNED_VALUE;
      onChange({unassigned, assigneeId: unassigned ? null : value});
    },
  };
}
