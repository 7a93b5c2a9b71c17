import {Linking} from 'react-native';
import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';

import {parseRecordLink} from '../domain/recordLink';
import type {RecordLink} from '../domain/recordLink';

/** Holds a link until the user is signed in and its workspace is open. */
export type LinkStore = StoreApi<{pendingLink: RecordLink | null}>;

export function createLinkStore(): LinkStore {
  return createStore(() => ({pendingLink: null}));
}

/** Stores the link that started the app and each later one. Returns the unsubscribe function. */
export function subscribeToLinks(store: LinkStore): () => void {
  function storeLink(url: string | null | undefined): void {
    const pendingLink = url ? parseRecordLink(url) : null;
    if (pendingLink) {
      store.setState({pendingLink});
    }
  }

  void Linking.getInitialURL().then(storeLink);
  const subscription = Linking.addEventListener('url', ({url}) =>
    storeLink(url),
  );
  return () => subscription.remove();
}
