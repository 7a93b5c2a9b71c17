import {useMemo, useState} from 'react';
import {useStore} from 'zustand';

import {TEXT_LIMITS} from '../config/fieldLimits';
import {hasFields} from '../domain/records';
import {EMPTY_TICKET_FILTER} from '../domain/ticketFilter';
import type {TicketFilter} from '../domain/ticketFilter';
import type {TicketSortOrder} from '../domain/ticketSort';
import {createPersistedStore} from '../stores/createPersistedStore';
import {useWorkspaceRuntime} from './useRuntime';

export type TicketListView = TicketFilter & {sortOrder: TicketSortOrder};

export interface TicketListViewState {
  view: TicketListView;
  updateView: (patch: Partial<TicketListView>) => void;
}

export const DEFAULT_TICKET_LIST_VIEW: TicketListView = {
  ...EMPTY_TICKET_FILTER,
  sortOrder: 'updated',
};

/** The filter and the order of the Tickets tab. All but the search text survive a restart. */
export function useTicketListView(): TicketListViewState {
  const {durableStore} = useWorkspaceRuntime();
  const store = useMemo(
    () =>
      createPersistedStore(
        durableStore,
        'ticketListView',
        DEFAULT_TICKET_LIST_VIEW,
      ),
    [durableStore],
  );
  const storedView = useStore(store);
  const [searchText, setSearchText] = useState<string | null>(null);
  const view = useMemo(
    () => ({...storedView, text: searchText}),
    [storedView, searchText],
  );

  function updateView({text, ...storedPatch}: Partial<TicketListView>): void {
    if (text !== undefined) {
      setSearchText(
        text && Array.from(text).slice(0, TEXT_LIMITS.SearchText.max).join(''),
      );
    }
    if (hasFields(storedPatch)) {
      store.setState(storedPatch);
    }
  }

  return {view, updateView};
}
