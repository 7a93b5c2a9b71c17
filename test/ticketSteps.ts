import {fireEventAsync, screen} from '@testing-library/react-native';

import type {Ticket} from '../src/api/types';
import {buildTicket} from './factories';
import {FakeServer} from './fakeServer/FakeServer';
import {renderApp} from './renderApp';

type Role = 'button' | 'checkbox' | 'radio' | 'tab';

/** Presses the last match, which is the one in the topmost sheet or screen. */
export async function pressControl(
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  const controls = await screen.findAllByRole(role, {name});
  await fireEventAsync.press(controls.at(-1)!);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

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
