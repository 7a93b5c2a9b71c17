import {useSnackbar} from '../../../components/states/useSnackbar';
import {useTicketActions} from '../../../hooks/useTicketActions';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';

interface TicketCommands {
  editTicket: () => void;
  startTicket: () => void;
  assignToMe: () => void;
  reopenTicket: () => void;
}

/** The actions that take one tap, with their confirmations. */
export function useTicketCommands(ticketId: string): TicketCommands {
  const navigation = useWorkspaceNavigation();
  const actions = useTicketActions(ticketId);
  const showSnackbar = useSnackbar();
  return {
    editTicket: () => navigation.navigate('TicketEditor', {ticketId}),
    startTicket() {
      actions.startTicket();
      showSnackbar('Ticket started');
    },
    assignToMe() {
      actions.assignToMe();
      showSnackbar('Assigned to you');
    },
    reopenTicket() {
      actions.reopenTicket();
      showSnackbar('Ticket reopened');
    },
  };
}
