import {randomUUID} from 'node:crypto';

import type {Schemas, User} from '../src/api/types';
import type {Upload} from '../src/domain/files';

export const SERVER_URL = 'https://desk.example.test';
export const WORKSPACE_ID = '00000000-0000-4000-8000-0000000000a1';

export const ownerUser: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'owner@example.test',
  displayName: 'Workspace Owner',
};
export const adminUser: User = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'admin@example.test',
  displayName: 'Network Admin',
};
/** Belongs to no workspace. */
export const newUser: User = {
  id: '00000000-0000-4000-8000-000000000003',
  email: 'new.user@example.test',
  displayName: 'New User',
};

export const getTimestamp = (): string => new Date().toISOString();

function defineFactory<Name extends keyof Schemas>(
  buildDefaults: () => Schemas[Name],
): (overrides?: Partial<Schemas[Name]>) => Schemas[Name] {
  return overrides => Object.assign({}, buildDefaults(), overrides);
}

const buildIdentity = () => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  version: 1,
});

export const buildTicket = defineFactory<'Ticket'>(() => ({
  ...buildIdentity(),
  number: 1,
  title: 'Printer jam',
  description: '',
  categoryId: null,
  priority: 'normal',
  status: 'open',
  siteId: null,
  assetId: null,
  deletedAssetLabel: null,
  assigneeId: null,
  createdBy: ownerUser.id,
  createdAt: getTimestamp(),
  updatedAt: getTimestamp(),
  closedAt: null,
  resolution: null,
  costTotal: '0.00',
  currency: null,
  firstImageId: null,
  comments: [],
  costs: [],
  files: [],
  events: [],
}));

export const buildComment = defineFactory<'TicketComment'>(() => ({
  id: randomUUID(),
  ticketId: randomUUID(),
  authorId: ownerUser.id,
  body: 'Cable swapped',
  createdAt: getTimestamp(),
}));

export const buildCostLine = defineFactory<'CostLine'>(() => ({
  id: randomUUID(),
  ticketId: randomUUID(),
  description: 'Roller',
  quantity: '2',
  unitPrice: '12.50',
  currency: 'EUR',
  amount: '25.00',
  createdBy: ownerUser.id,
  createdAt: getTimestamp(),
}));

export const buildTicketEvent = defineFactory<'TicketEvent'>(() => ({
  id: randomUUID(),
  type: 'created',
  actorId: ownerUser.id,
  field: null,
  oldValue: null,
  newValue: null,
  ticketVersion: 1,
  createdAt: getTimestamp(),
}));

export const buildFileRecord = defineFactory<'FileRecord'>(() => ({
  id: randomUUID(),
  parentType: 'ticket',
  parentId: randomUUID(),
  kind: 'image',
  fileName: 'rack.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
  sha256: '0'.repeat(64),
  chunkCount: 1,
  uploadedBy: ownerUser.id,
  uploadedAt: getTimestamp(),
  state: 'ready',
}));

export const buildAsset = defineFactory<'Asset'>(() => ({
  ...buildIdentity(),
  name: 'Core switch',
  inventoryNo: 'INV-001',
  typeCategoryId: null,
  manufacturer: null,
  model: null,
  serial: null,
  siteId: randomUUID(),
  contractId: null,
  status: 'in_stock',
  purchaseDate: null,
  purchasePrice: null,
  notes: null,
  files: [],
  createdAt: getTimestamp(),
  updatedAt: getTimestamp(),
  updatedBy: ownerUser.id,
}));

export const buildSite = defineFactory<'Site'>(() => ({
  ...buildIdentity(),
  name: 'Headquarters',
  code: 'HQ',
  city: null,
  active: true,
  updatedBy: ownerUser.id,
}));

export const buildContract = defineFactory<'Contract'>(() => ({
  ...buildIdentity(),
  title: 'Lease-7',
  vendor: 'Hardware Leasing',
  contractNo: 'L-7',
  startDate: '2026-01-01',
  endDate: null,
  monthlyCost: null,
  currency: 'EUR',
  updatedBy: ownerUser.id,
}));

export const buildCategory = defineFactory<'Category'>(() => ({
  ...buildIdentity(),
  name: 'Network',
  kind: 'ticket',
  updatedBy: ownerUser.id,
}));

export const buildTemplate = defineFactory<'Template'>(() => ({
  ...buildIdentity(),
  name: 'Printer jam',
  title: 'Printer jam',
  description: '',
  categoryId: null,
  priority: 'normal',
  updatedBy: ownerUser.id,
}));

export const buildSavedQuery = defineFactory<'SavedQuery'>(() => ({
  ...buildIdentity(),
  name: 'Open tickets',
  text: null,
  statuses: [],
  priorities: [],
  assigneeId: null,
  unassigned: false,
  categoryId: null,
  siteId: null,
  assetId: null,
  from: null,
  to: null,
  ownerId: ownerUser.id,
}));

export const buildMember = defineFactory<'Member'>(() => ({
  userId: ownerUser.id,
  workspaceId: WORKSPACE_ID,
  email: ownerUser.email,
  displayName: ownerUser.displayName,
  role: 'owner',
  joinedAt: getTimestamp(),
  removedAt: null,
}));

const INVITATION_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const buildInvitation = defineFactory<'Invitation'>(() => ({
  id: randomUUID(),
  workspaceId: WORKSPACE_ID,
  workspaceName: 'Ops',
  email: newUser.email,
  role: 'admin',
  invitedByName: ownerUser.displayName,
  createdAt: getTimestamp(),
  expiresAt: new Date(Date.now() + INVITATION_LIFETIME_MS).toISOString(),
}));

/** A failed upload stays as it is until the user acts. */
export function buildFailedUpload(ticketId: string): Upload {
  return {
    id: randomUUID(),
    parentType: 'ticket',
    parentId: ticketId,
    kind: 'image',
    fileName: 'rack.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1000,
    state: {status: 'failed', failure: 'offline', percent: 0},
    needsCompression: false,
    hasStarted: false,
  };
}
