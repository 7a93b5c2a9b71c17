import {filterFields} from '../../../src/domain/records';
import type {EditableResource, FieldValues} from '../../../src/domain/records';
import {toRecordBase} from '../../../src/sync/editing/recordBase';
import {
  buildAsset,
  buildCategory,
  buildContract,
  buildSavedQuery,
  buildSite,
  buildTemplate,
  buildTicket,
} from '../../factories';

/** The fields into which simulated users type. */
export const TEXT_FIELDS: Record<EditableResource, string[]> = {
  tickets: ['title', 'description'],
  assets: ['name', 'notes'],
  sites: ['name', 'city'],
  contracts: ['title', 'vendor'],
  categories: ['name'],
  templates: ['name', 'description'],
  queries: ['name', 'text'],
};

const usedSite = buildSite();

/** Few records, so that the two devices often change the same one. */
export const SEED_RECORDS = {
  sites: [usedSite, buildSite({name: 'Depot', code: 'DEP'})],
  tickets: [buildTicket()],
  assets: [buildAsset({siteId: usedSite.id, inventoryNo: 'INV-0'})],
  contracts: [buildContract()],
  categories: [buildCategory()],
  templates: [buildTemplate()],
  queries: [buildSavedQuery()],
};

export function getDefaultFields(resource: EditableResource): FieldValues {
  return filterFields(
    toRecordBase(SEED_RECORDS[resource][0]!).fields,
    name => resource !== 'tickets' || !['status', 'resolution'].includes(name),
  );
}
