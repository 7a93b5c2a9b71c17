import {screen} from '@testing-library/react-native';

import type {Ticket} from '../src/api/types';
import {buildTicket} from './factories';
import {FakeServer} from './fakeServer/FakeServer';
import {renderApp} from './renderApp';

/** Renders the app on the detail of a workspace's only ticket. */
export async function renderTicketDetail(fields: Partial<Ticket> = {}) {
  const ticket = buildTicket(fields);
  const server = new FakeServer({tickets: [ticket]});
  const linkPath = `tickets/${ticket.id}`;
  const services = await renderApp(server, {linkPath});
  await screen.findByText('Timeline');
  return {
    server,
    services,
    linkPath,
    getServerTicket: () => server.workspace.getRecord('tickets', ticket.id),
  };
}
