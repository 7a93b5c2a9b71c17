import {
  buildCategory,
  buildContract,
  buildSavedQuery,
  buildSite,
  buildTemplate,
} from '../../factories';
import type {RecordOf} from '../FakeWorkspace';
import {NO_CONTENT, respondWithList, RouteError} from '../http';
import type {Routes, WorkspaceRequest} from '../route';
import {
  checkReferences,
  checkUnusedId,
  checkVersion,
  isVisibleTo,
  rejectField,
} from '../rules';

type MasterResource =
  'sites' | 'contracts' | 'categories' | 'templates' | 'queries';
type MasterRecord = RecordOf<MasterResource>;

function countReferences(records: object[], id: string): number {
  return records.filter(record => Object.values(record).includes(id)).length;
}

function createRoutes(
  resource: MasterResource,
  buildDefaults: () => MasterRecord,
): Routes {
  function getVisibleRecord({
    workspace,
    user,
    id,
  }: WorkspaceRequest): MasterRecord {
    const record = workspace.getRecord(resource, id);
    if (!isVisibleTo(record, user)) {
      throw new RouteError('not_found');
    }
    return record;
  }

  function saveRecord(
    {workspace, user, body}: WorkspaceRequest<object>,
    record: MasterRecord,
  ): MasterRecord {
    checkReferences(workspace, body);
    if (
      'endDate' in record &&
      record.endDate &&
      record.endDate < record.startDate
    ) {
      rejectField('endDate', 'before_start');
    }
    const author =
      resource === 'queries' ? {ownerId: user.id} : {updatedBy: user.id};
    return workspace.putRecord(
      resource,
      Object.assign(record, author, {workspaceId: workspace.id}),
    );
  }

  return {
    [`GET /${resource}`]: ({workspace, user}: WorkspaceRequest) => {
      const assets = workspace.listRecords('assets');
      const hasAssetCount = resource === 'sites' || resource === 'contracts';
      return respondWithList(
        workspace
          .listRecords(resource)
          .filter(record => isVisibleTo(record, user))
          .map(record => ({
            ...record,
            assetCount: hasAssetCount
              ? countReferences(assets, record.id)
              : undefined,
          })),
      );
    },

    [`POST /${resource}`]: (request: WorkspaceRequest<{id?: string}>) => {
      checkUnusedId(request.workspace, request.body.id);
      return {
        status: 201,
        body: saveRecord(request, {...buildDefaults(), ...request.body}),
      };
    },

    [`PATCH /${resource}/:id`]: (
      request: WorkspaceRequest<{version: number}>,
    ) => {
      const record = getVisibleRecord(request);
      checkVersion(record, request.body.version);
      return {
        status: 200,
        body: saveRecord(request, {
          ...record,
          ...request.body,
          version: record.version + 1,
        }),
      };
    },

    [`DELETE /${resource}/:id`]: (request: WorkspaceRequest) => {
      const {workspace} = request;
      const {id} = getVisibleRecord(request);
      const otherRecords = (['tickets', 'assets', 'templates'] as const)
        .filter(name => name !== resource)
        .flatMap(name => workspace.listRecords(name));
      if (countReferences(otherRecords, id) > 0) {
        throw new RouteError('record_in_use');
      }
      workspace.deleteRecord(resource, id);
      return NO_CONTENT;
    },
  };
}

export const masterDataRoutes: Routes = {
  ...createRoutes('sites', buildSite),
  ...createRoutes('contracts', buildContract),
  ...createRoutes('categories', buildCategory),
  ...createRoutes('templates', buildTemplate),
  ...createRoutes('queries', buildSavedQuery),
};
