import {buildTicketEvent} from '../../../../test/factories';
import type {TicketEvent} from '../../../api/types';
import {describeActivity} from './describeActivity';

function getSentence(fields: Partial<TicketEvent>): string {
  const event = buildTicketEvent(fields);
  const {phrases} = describeActivity(
    {...event, type: 'event', event, authorId: event.actorId},
    'Site Admin',
  );
  return phrases.flat().join(' ');
}

test.each([
  ['priority', 'normal', 'high', 'changed the priority from Normal to High'],
  ['siteId', null, 'HQ', 'set the site to HQ'],
  ['assetId', 'Core switch', null, 'removed the asset Core switch'],
  ['description', 'Old text', 'New text', 'changed the description'],
])(
  'describes a change of %s',
  (field, oldValue, newValue, expectedSentence) => {
    expect(
      getSentence({type: 'field_changed', field, oldValue, newValue}),
    ).toBe(expectedSentence);
  },
);

test.each([
  [null, 'Network Admin', 'assigned Network Admin'],
  [null, 'Site Admin', 'took the ticket'],
  ['Network Admin', null, 'unassigned Network Admin'],
  [
    'Network Admin',
    'Site Admin',
    'reassigned it from Network Admin to Site Admin',
  ],
])(
  'describes an assignment from %s to %s',
  (oldValue, newValue, expectedSentence) => {
    expect(getSentence({type: 'assigned', oldValue, newValue})).toBe(
      expectedSentence,
    );
  },
);
