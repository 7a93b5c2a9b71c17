import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {Notice} from '../../components/states/Notice';
import {useConnectivity} from '../../hooks/useConnectivity';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {ExportRow} from './ExportRow';
import {ImportCard} from './ImportCard';

export function ImportExportScreen(): ReactElement {
  const {isOnline} = useConnectivity();
  return (
    <ScreenScaffold title="Import and export" banner={<SyncBanner />}>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message="Importing and exporting need a connection."
        />
      )}
      <SectionLabel title="Import" />
      <ImportCard />
      <SectionLabel title="Export as CSV" />
      <RowGroup>
        <ExportRow
          resource="assets"
          icon="laptop"
          title="Assets"
          subtitle="Ready to edit and import again"
        />
        <ExportRow
          resource="tickets"
          icon="ticket-confirmation-outline"
          title="Tickets"
          subtitle="Open and closed, with their cost totals"
        />
      </RowGroup>
    </ScreenScaffold>
  );
}
