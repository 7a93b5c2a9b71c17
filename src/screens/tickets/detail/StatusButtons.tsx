import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {ActionButton} from '../../../components/controls/ActionButton';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {useDoubleTapGuard} from '../../../components/controls/useDoubleTapGuard';
import type {LocalTicket} from '../../../domain/records';
import {useTicketCommands} from './useTicketCommands';

/** In a narrower window, buttons of equal width do not fit in one row. */
const MIN_EQUAL_SIZING_WIDTH = 360;

interface Props {
  ticket: LocalTicket;
  onCloseTicket: () => void;
}

export function StatusButtons({ticket, onCloseTicket}: Props): ReactElement {
  const {editTicket, startTicket} = useTicketCommands(ticket.id);
  const {width} = useWindowDimensions();
  const sizing = width < MIN_EQUAL_SIZING_WIDTH ? 'content' : 'equal';
  const {recordTap, runUnlessDoubleTap} = useDoubleTapGuard();

  function handleStartPress(): void {
    recordTap();
    startTicket();
  }

  if (ticket.status === 'open') {
    return (
      <ButtonRow sizing={sizing}>
        <ActionButton variant="tonal" label="Edit" onPress={editTicket} />
        <ActionButton
          variant="tonal"
          label="Close"
          accessibleLabel="Close ticket"
          onPress={onCloseTicket}
        />
        <ActionButton icon="play" label="Start" onPress={handleStartPress} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow sizing={sizing}>
      <ActionButton
        variant="tonal"
        icon="pencil-outline"
        label="Edit"
        onPress={editTicket}
      />
      <ActionButton
        icon="check"
        label="Close ticket"
        onPress={() => runUnlessDoubleTap(onCloseTicket)}
      />
    </ButtonRow>
  );
}
