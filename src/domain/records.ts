import type {
  Asset,
  Category,
  Contract,
  Member,
  Resource,
  SavedQuery,
  Schemas,
  Site,
  Template,
  Ticket,
} from '../api/types';
import type {ListedTicket} from './ticketKeys';

/** `number` is null until the server has accepted the ticket. */
export type LocalTicket = Omit<Ticket, 'number'> & {number: number | null};

interface FullRecords {
  tickets: LocalTicket;
  assets: Asset;
  sites: Site;
  contracts: Contract;
  categories: Category;
  templates: Template;
  queries: SavedQuery;
  members: Member;
}

interface ListedRecords extends Omit<FullRecords, 'tickets'> {
  tickets: ListedTicket;
}

interface CreateRequests {
  tickets: Schemas['TicketCreate'];
  assets: Schemas['AssetCreate'];
  sites: Schemas['SiteCreate'];
  contracts: Schemas['ContractCreate'];
  categories: Schemas['CategoryCreate'];
  templates: Schemas['TemplateCreate'];
  queries: Schemas['SavedQueryCreate'];
}

export type EditableResource = keyof CreateRequests;

export type FullRecord<R extends Resource = Resource> = FullRecords[R];

export type EditableRecord = FullRecord<EditableResource>;

/** The same as `FullRecord`, except that a ticket has no long texts and child lists. */
export type ListedRecord<R extends Resource = Resource> = ListedRecords[R];

/** The fields that a create or an edit can set. */
export type RecordFields<R extends EditableResource> = Required<
  Omit<CreateRequests[R], 'id'>
>;

export type FieldValues = Record<string, unknown>;

/** The resource that each reference field points to. */
export const REFERENCE_FIELDS: Record<string, Resource> = {
  assetId: 'assets',
  assigneeId: 'members',
  categoryId: 'categories',
  contractId: 'contracts',
  siteId: 'sites',
  typeCategoryId: 'categories',
};

export function getRecordId(record: ListedRecord): string {
  return 'id' in record ? record.id : record.userId;
}

export function getRecordName(record: ListedRecord): string {
  if ('displayName' in record) {
    return record.displayName;
  }
  return 'name' in record ? record.name : record.title;
}

/** Returns the name, with the inventory number for an asset, because identical devices share a name. */
export function getRecordLabel(record: ListedRecord): string {
  return 'inventoryNo' in record
    ? `${record.name} (${record.inventoryNo})`
    : getRecordName(record);
}

/** Compares two JSON values, such as a text or a list of statuses. */
export function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

export function filterFields(
  values: FieldValues,
  predicate: (name: string, value: unknown) => boolean,
): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => predicate(name, value)),
  );
}

/** Returns the entries of `values` that differ from `baseValues`. */
export function getChangedFields(
  baseValues: FieldValues,
  values: FieldValues,
): FieldValues {
  return filterFields(
    values,
    (name, value) => !isSameValue(value, baseValues[name]),
  );
}

export function hasFields(values: FieldValues): boolean {
  return Object.keys(values).length > 0;
}
