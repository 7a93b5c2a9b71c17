import type {Asset, Site, Ticket} from '../../src/api/types';
import type {
  EditableResource,
  FieldValues,
  RecordFields,
} from '../../src/domain/records';
import {adminUser, buildAsset, buildSite, buildTicket} from '../factories';
import {FakeServer} from '../fakeServer/FakeServer';
import {flushPromises, startDevice} from './SyncDevice';

export const site: Site = buildSite();
export const asset: Asset = buildAsset({siteId: site.id});
export const ticket: Ticket = buildTicket();

export const TICKET_FIELDS: RecordFields<'tickets'> = {
  title: ticket.title,
  description: '',
  priority: 'normal',
  categoryId: null,
  siteId: null,
  assetId: null,
  assigneeId: null,
};

export const SITE_FIELDS: RecordFields<'sites'> = {
  name: 'Depot',
  code: 'DEP',
  city: null,
  active: true,
};

/** Starts a device that has cached `site`, `asset` and `ticket`, all at version 1. */
export async function startScenario() {
  const server = new FakeServer({
    sites: [site],
    assets: [asset],
    tickets: [ticket],
  });
  const device = await startDevice(server);
  const otherClient = server.createClient(adminUser);
  const getServerTicket = (id = ticket.id) =>
    server.workspace.getRecord('tickets', id);

  return {
    server,
    device,
    otherClient,
    getServerTicket,
    getShownTicket: (id = ticket.id) =>
      device.sync.records.getRecord('tickets', id),
    editTicket: (fields: Partial<RecordFields<'tickets'>>) =>
      device.sync.writes.editRecord('tickets', ticket.id, fields),
    async editAsOtherUser(
      resource: EditableResource,
      id: string,
      fields: FieldValues,
    ) {
      const {version} = server.workspace.getRecord(resource, id);
      await otherClient.patch(`/${resource}/${id}`, {...fields, version});
      await flushPromises();
    },
    async closeAsOtherUser(resolution: string) {
      const {version} = getServerTicket();
      await otherClient.post(`/tickets/${ticket.id}/close`, {
        version,
        resolution,
      });
      await flushPromises();
    },
  };
}
