import type {ReactElement} from 'react';

import {ListFilterSheet} from '../../../components/sheets/ListFilterSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {DEFAULT_TICKET_LIST_VIEW} from '../../../hooks/useTicketListView';
import type {TicketListViewState} from '../../../hooks/useTicketListView';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {WorkspaceHeader} from '../../workspaces/WorkspaceHeader';
import {useFilterSections} from './useFilterSections';

interface Props extends TicketListViewState {
  isSearchable: boolean;
}

export function TicketListHeader({
  view,
  updateView,
  isSearchable,
}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const filterSheet = useSheet();
  const sections = useFilterSections();
  const activeCount = sections.filter(({isActive}) => isActive(view)).length;
  const search = {
    value: view.text ?? '',
    placeholder: 'Search title or number',
    onChangeText: (text: string) => updateView({text}),
  };
  // The search field and the status filter are outside the sheet, so "Clear all" keeps them.
  const clearedView = {
    ...DEFAULT_TICKET_LIST_VIEW,
    text: view.text,
    statuses: view.statuses,
  };

  return (
    <>
      <WorkspaceHeader
        title="Tickets"
        search={isSearchable ? search : undefined}
        filter={{activeCount, onPress: filterSheet.open}}
      />
      <ListFilterSheet
        {...filterSheet.props}
        sections={sections}
        value={view}
        clearedValue={clearedView}
        onApply={updateView}
        extraAction={{
          label: 'Save as query',
          onPress: filter => navigation.navigate('QueryEditor', {filter}),
        }}
      />
    </>
  );
}
