import {
  adminUser,
  buildAsset,
  buildCostLine,
  buildTicket,
  ownerUser,
  WORKSPACE_ID,
} from '../../../test/factories';
import {TICKET_FIELDS} from '../../../test/sync/startScenario';
import {applyMutations} from './applyMutations';
import {createMutation} from './Mutation';
import type {Mutation, Operation} from './Mutation';

const author = {workspaceId: WORKSPACE_ID, userId: ownerUser.id};
const ticket = buildTicket();
const base = {version: 1, fields: {}};
const close: Operation = {
  kind: 'close',
  base,
  fields: {resolution: 'Replaced roller'},
  uploadIds: [],
};

function buildMutations(...operations: Operation[]): Mutation[] {
  return operations.map(operation =>
    createMutation({resource: 'tickets', recordId: ticket.id}, operation),
  );
}

function buildCost(unitPrice: string, currency = 'EUR'): Operation {
  const fields = {description: 'Cable', quantity: '2', unitPrice, currency};
  return {kind: 'cost', childId: unitPrice, fields};
}

test('a pending create is an open ticket without a number', () => {
  const mutations = buildMutations({kind: 'create', fields: TICKET_FIELDS});

  expect(applyMutations(undefined, mutations, author)).toEqual({
    ...ticket,
    number: null,
    createdAt: mutations[0]?.createdAt,
    updatedAt: mutations[0]?.createdAt,
  });
});

test.each<[string, Operation[], object]>([
  [
    'a new assignee starts the ticket',
    [{kind: 'edit', base, fields: {assigneeId: adminUser.id}}],
    {status: 'in_progress', assigneeId: adminUser.id},
  ],
  [
    'Start assigns the user',
    [{kind: 'start', base}],
    {status: 'in_progress', assigneeId: ownerUser.id},
  ],
  [
    'Close sets the resolution and leaves the version',
    [close],
    {status: 'closed', resolution: 'Replaced roller', version: 1},
  ],
  [
    'Reopen clears the resolution',
    [close, {kind: 'reopen', base}],
    {status: 'open', resolution: null, closedAt: null},
  ],
  [
    'costs add up',
    [buildCost('12.50'), buildCost('2.50')],
    {costTotal: '30.00', currency: 'EUR'},
  ],
])('%s', (_, operations, expectedFields) => {
  expect(
    applyMutations(ticket, buildMutations(...operations), author),
  ).toMatchObject(expectedFields);
});

test('a cost in another currency stays out of the total', () => {
  const cachedTicket = {...ticket, costs: [buildCostLine()]};
  const mutations = buildMutations(buildCost('5.00', 'USD'));

  expect(applyMutations(cachedTicket, mutations, author)).toMatchObject({
    costTotal: '25.00',
    currency: 'EUR',
  });
});

test('applying the same mutations again changes nothing', () => {
  const mutations = buildMutations(
    {kind: 'create', fields: TICKET_FIELDS},
    {kind: 'edit', base, fields: {title: 'Tray 2 jams'}},
    {kind: 'comment', childId: 'comment', fields: {body: 'Cable swapped'}},
    buildCost('12.50'),
    close,
  );
  const appliedOnce = applyMutations(undefined, mutations, author);

  expect(applyMutations(appliedOnce, mutations, author)).toEqual(appliedOnce);
});

test('an edit changes only its own fields', () => {
  const asset = buildAsset({notes: 'Rack 4', serial: 'S-1'});
  const mutations = buildMutations({kind: 'edit', base, fields: {notes: null}});

  expect(applyMutations(asset, mutations, author)).toMatchObject({
    notes: null,
    serial: 'S-1',
  });
});

test('an edit does not restore a deleted record', () => {
  const mutations = buildMutations({kind: 'edit', base, fields: {notes: null}});

  expect(applyMutations(undefined, mutations, author)).toBeUndefined();
});
