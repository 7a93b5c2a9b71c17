import type {Asset, Schemas} from '../../../src/api/types';
import {buildAsset, getTimestamp} from '../../factories';
import {NO_CONTENT, respondWithPage, RouteError} from '../http';
import type {Routes, WorkspaceRequest} from '../route';
import {
  checkMinLength,
  checkReferences,
  checkUnusedId,
  checkVersion,
  containsText,
  matchesFields,
} from '../rules';
import {saveTicket, summarizeTicket} from '../ticketWrites';

function matchesQuery(asset: Asset, query: URLSearchParams): boolean {
  return (
    [asset.name, asset.inventoryNo, asset.serial].some(value =>
      containsText(value, query.get('text') ?? ''),
    ) && matchesFields(asset, query, ['siteId', 'contractId', 'status'])
  );
}

const getInventoryKey = (asset: Asset) =>
  asset.inventoryNo.trim().toLowerCase();

function saveAsset(
  {workspace, user, body}: WorkspaceRequest<object>,
  asset: Asset,
): Asset {
  checkMinLength('name', asset.name, 2);
  checkReferences(workspace, body);
  const isInventoryNoUsed = workspace
    .listRecords('assets')
    .some(
      other =>
        other.id !== asset.id &&
        getInventoryKey(other) === getInventoryKey(asset),
    );
  if (isInventoryNoUsed) {
    throw new RouteError('inventory_used');
  }
  return workspace.putRecord('assets', {
    ...asset,
    workspaceId: workspace.id,
    updatedAt: getTimestamp(),
    updatedBy: user.id,
  });
}

export const assetRoutes: Routes = {
  'GET /assets': ({workspace, query}) =>
    respondWithPage(
      workspace
        .listRecords('assets')
        .filter(asset => matchesQuery(asset, query)),
      query,
    ),

  'GET /assets/:id': ({workspace, id}) => ({
    status: 200,
    body: workspace.getRecord('assets', id),
  }),

  'POST /assets': (request: WorkspaceRequest<Schemas['AssetCreate']>) => {
    checkUnusedId(request.workspace, request.body.id);
    return {status: 201, body: saveAsset(request, buildAsset(request.body))};
  },

  'PATCH /assets/:id': (request: WorkspaceRequest<Schemas['AssetPatch']>) => {
    const {workspace, id, body} = request;
    const asset = workspace.getRecord('assets', id);
    checkVersion(asset, body.version);
    return {
      status: 200,
      body: saveAsset(request, {...asset, ...body, version: asset.version + 1}),
    };
  },

  'DELETE /assets/:id': request => {
    const {workspace, id} = request;
    const asset = workspace.getRecord('assets', id);
    const linkedTickets = workspace
      .listRecords('tickets')
      .filter(({assetId}) => assetId === id);
    const blockingTickets = linkedTickets
      .filter(({status}) => status !== 'closed')
      .map(summarizeTicket);
    if (blockingTickets.length > 0) {
      throw new RouteError('asset_in_use', {blockingTickets});
    }
    for (const ticket of linkedTickets) {
      saveTicket(request, {
        ...ticket,
        assetId: null,
        deletedAssetLabel: `${asset.name} (${asset.inventoryNo})`,
        version: ticket.version + 1,
      });
    }
    for (const {record} of workspace.files.values()) {
      if (record.parentId === id) {
        workspace.files.delete(record.id);
      }
    }
    workspace.deleteRecord('assets', id);
    return NO_CONTENT;
  },
};
