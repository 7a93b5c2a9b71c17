import type {ReactElement} from 'react';

import {DetailColumns} from '../../../components/layout/DetailColumns';
import {useHasDetailColumns} from '../../../components/layout/panes';
import type {LocalTicket} from '../../../domain/records';
import {useFiles} from '../../../hooks/useFiles';
import type {FileSelection} from '../../../hooks/useFileSelection';
import {FileListCard} from '../../files/FileListCard';
import {ImagesCard} from '../../files/ImagesCard';
import {CostsCard} from '../costs/CostsCard';
import {TimelineCard} from '../timeline/TimelineCard';
import {EmptySectionsCard} from './EmptySectionsCard';
import {StatusButtons} from './StatusButtons';
import {SummaryCard} from './SummaryCard';

interface Props {
  ticket: LocalTicket;
  selection: FileSelection;
  onAddCost: () => void;
  onCloseTicket: () => void;
}

export function TicketCards({
  ticket,
  selection,
  onAddCost,
  onCloseTicket,
}: Props): ReactElement {
  const hasColumns = useHasDetailColumns();
  const files = useFiles({parentType: 'ticket', parentId: ticket.id});
  const isClosed = ticket.status === 'closed';
  const hasAttachments = files.some(file => file.kind === 'attachment');
  const hasCosts = ticket.costs.length > 0;
  const buttons = !isClosed && (
    <StatusButtons ticket={ticket} onCloseTicket={onCloseTicket} />
  );

  return (
    <DetailColumns
      primary={
        <>
          <SummaryCard ticket={ticket} />
          {!hasColumns && buttons}
          <ImagesCard selection={selection} isReadOnly={isClosed} />
          {hasAttachments && (
            <FileListCard selection={selection} isReadOnly={isClosed} />
          )}
        </>
      }
      secondary={
        <>
          {hasColumns && buttons}
          {!isClosed && (
            <EmptySectionsCard
              onAddAttachment={
                hasAttachments ? undefined : selection.chooseFile
              }
              onAddCost={hasCosts ? undefined : onAddCost}
            />
          )}
          <CostsCard ticket={ticket} onAdd={onAddCost} />
          <TimelineCard ticket={ticket} />
        </>
      }
    />
  );
}
