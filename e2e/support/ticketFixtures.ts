import type {Ticket} from '../../src/api/types';
import {test as baseTest} from './fixtures';
import {openTicket} from './tickets';

/** Starts `device` on the detail of an open ticket. */
export const test = baseTest.extend<{ticket: Ticket}>({
  ticket: async ({api}, provide) =>
    provide(await api.createTicket({title: 'Switch fan noisy'})),

  async device({ticket, openDevice}, provide) {
    const device = await openDevice();
    await openTicket(device.page, ticket.title);
    await provide(device);
  },
});
