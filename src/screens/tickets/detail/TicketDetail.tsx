import type {ReactElement} from 'react';

import type {IconActionProps} from '../../../components/controls/IconAction';
import {useDoubleTapGuard} from '../../../components/controls/useDoubleTapGuard';
import {ScreenScaffold} from '../../../components/layout/ScreenScaffold';
import {useSheet} from '../../../components/sheets/useSheet';
import type {LocalTicket} from '../../../domain/records';
import {useFileSelection} from '../../../hooks/useFileSelection';
import {useRefresh} from '../../../hooks/useSyncStatus';
import {AddFileSheet} from '../../files/AddFileSheet';
import {SyncBanner} from '../../syncStatus/SyncBanner';
import {CostSheet} from '../costs/CostSheet';
import {formatTicketHeading} from '../ticketText';
import {useScrollToEnd} from '../useScrollToEnd';
import {CloseTicketSheet} from './CloseTicketSheet';
import {CommentBar} from './CommentBar';
import {ReopenBar} from './ReopenBar';
import {TicketCards} from './TicketCards';
import {TicketMenu} from './TicketMenu';

export function TicketDetail({ticket}: {ticket: LocalTicket}): ReactElement {
  const selection = useFileSelection({
    parentType: 'ticket',
    parentId: ticket.id,
  });
  const refresh = useRefresh();
  const {scrollRef, scrollToEnd} = useScrollToEnd();
  const menu = useSheet();
  const costSheet = useSheet();
  const resolutionSheet = useSheet();
  const cameraGuard = useDoubleTapGuard();
  const isClosed = ticket.status === 'closed';
  const menuAction: IconActionProps = {
    icon: 'dots-vertical',
    label: 'Ticket actions',
    onPress: menu.open,
  };

  return (
    <>
      <ScreenScaffold
        layout="wide"
        title={formatTicketHeading('Ticket', ticket)}
        actions={isClosed ? [] : [menuAction]}
        banner={<SyncBanner recordId={ticket.id} />}
        refresh={refresh}
        scrollRef={scrollRef}
        footer={
          isClosed ? (
            <ReopenBar
              ticketId={ticket.id}
              onReopened={cameraGuard.recordTap}
            />
          ) : (
            <CommentBar
              ticketId={ticket.id}
              selection={selection}
              cameraGuard={cameraGuard}
              onSent={scrollToEnd}
            />
          )
        }>
        <TicketCards
          ticket={ticket}
          selection={selection}
          onAddCost={costSheet.open}
          onCloseTicket={resolutionSheet.open}
        />
      </ScreenScaffold>
      <TicketMenu
        {...menu.props}
        ticket={ticket}
        onAddAttachment={selection.chooseFile}
        onAddCost={costSheet.open}
        onCloseTicket={resolutionSheet.open}
      />
      <AddFileSheet
        selection={selection}
        extraTiles={[
          {icon: 'cash-multiple', label: 'Add cost', onPress: costSheet.open},
        ]}
      />
      <CostSheet {...costSheet.props} ticket={ticket} />
      <CloseTicketSheet {...resolutionSheet.props} ticket={ticket} />
    </>
  );
}
