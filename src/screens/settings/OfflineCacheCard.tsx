import type {ReactElement} from 'react';

import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {RowGroup} from '../../components/content/RowGroup';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../components/sheets/useSheet';
import {Notice} from '../../components/states/Notice';
import {useConnectivity} from '../../hooks/useConnectivity';
import {useDirectAction} from '../../hooks/useDirectAction';
import {useOfflineCache} from '../../hooks/useOfflineCache';
import {formatFileSize} from '../../utils/fileSize';

export function OfflineCacheCard(): ReactElement {
  const {sizeBytes, clearCache} = useOfflineCache();
  const {isOnline} = useConnectivity();
  const {runAction} = useDirectAction();
  const prompt = useSheet();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <IconCircle icon="database-refresh-outline" tone="neutral" />
          }
          title="Clear offline cache"
          subtitle={`${formatFileSize(sizeBytes)} on this device`}
          hasChevron
          onPress={prompt.open}
        />
      </RowGroup>
      <ConfirmPrompt
        {...prompt.props}
        icon="database-refresh-outline"
        tone="primary"
        title="Clear the offline cache?"
        message="Tickets, assets and files are downloaded again. Your drafts, unsent changes and photos stay."
        confirmLabel="Clear cache"
        onConfirm={() => runAction(clearCache, 'Offline cache cleared')}>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            title="You are offline."
            message="Your lists will be empty until you reconnect."
          />
        )}
      </ConfirmPrompt>
    </>
  );
}
