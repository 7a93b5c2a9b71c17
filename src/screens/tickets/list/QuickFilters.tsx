import type {ReactElement} from 'react';

import {ChipRow} from '../../../components/controls/ChipRow';
import {ChoiceChip} from '../../../components/controls/ChoiceChip';
import {RemovableChip} from '../../../components/controls/RemovableChip';
import {URGENT_PRIORITIES} from '../../../domain/ticketPriority';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import type {TicketListViewState} from '../../../hooks/useTicketListView';
import {useFilterCriteria} from '../useFilterCriteria';

/** The three shortcuts, above a chip for each other filter that is set. */
export function QuickFilters({
  view,
  updateView,
}: TicketListViewState): ReactElement {
  const user = useCurrentUser();
  const isMine = view.assigneeId === user.id;
  const isUrgent =
    view.priorities.length === URGENT_PRIORITIES.length &&
    URGENT_PRIORITIES.every(priority => view.priorities.includes(priority));
  const otherCriteria = useFilterCriteria(view).filter(
    ({name}) =>
      !(name === 'assignee' && isMine) && !(name === 'priority' && isUrgent),
  );

  return (
    <>
      <ChipRow isScrollable>
        <ChoiceChip
          icon="account-outline"
          label="Mine"
          isSelected={isMine}
          onPress={() =>
            updateView({assigneeId: isMine ? null : user.id, unassigned: false})
          }
        />
        <ChoiceChip
          icon="account-question-outline"
          label="Unassigned"
          isSelected={view.unassigned}
          onPress={() =>
            updateView({assigneeId: null, unassigned: !view.unassigned})
          }
        />
        <ChoiceChip
          icon="chevron-double-up"
          label="Urgent"
          isSelected={isUrgent}
          onPress={() =>
            updateView({priorities: isUrgent ? [] : URGENT_PRIORITIES})
          }
        />
      </ChipRow>
      {otherCriteria.length > 0 && (
        <ChipRow>
          {otherCriteria.map(({name, label, removalPatch}) => (
            <RemovableChip
              key={name}
              label={label}
              onRemove={() => updateView(removalPatch)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
