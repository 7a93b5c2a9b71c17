import {
  adminUser,
  buildComment,
  buildCostLine,
  buildFileRecord,
  buildTicket,
  buildTicketEvent,
} from '../../test/factories';
import {buildTimeline, getClosingUserId} from './timeline';

test('orders every kind of entry by time', () => {
  const ticket = buildTicket({
    events: [buildTicketEvent({createdAt: '2027-01-09T08:00:00Z'})],
    comments: [buildComment({createdAt: '2027-01-09T08:04:00Z'})],
    costs: [buildCostLine({createdAt: '2027-01-09T08:02:00Z'})],
    files: [
      buildFileRecord({uploadedAt: '2027-01-09T08:00:00.5Z'}),
      buildFileRecord({kind: 'attachment', uploadedAt: '2027-01-09T08:03:00Z'}),
    ],
  });

  expect(buildTimeline(ticket).map(entry => entry.type)).toEqual([
    'event',
    'images',
    'cost',
    'attachment',
    'comment',
  ]);
});

describe('consecutive images', () => {
  const firstImage = buildFileRecord({uploadedAt: '2027-01-09T08:00:00Z'});

  test('share one entry', () => {
    const files = [
      firstImage,
      buildFileRecord({uploadedAt: '2027-01-09T08:01:00Z'}),
    ];

    expect(buildTimeline(buildTicket({files}))).toMatchObject([{files}]);
  });

  test.each([
    ['have different authors', '08:01', adminUser.id],
    ['are more than 10 minutes apart', '08:11', firstImage.uploadedBy],
  ])('stay separate when they %s', (_, time, uploadedBy) => {
    const files = [
      firstImage,
      buildFileRecord({uploadedAt: `2027-01-09T${time}:00Z`, uploadedBy}),
    ];

    expect(buildTimeline(buildTicket({files}))).toHaveLength(2);
  });
});

test('an unsent ticket starts with its creation', () => {
  expect(buildTimeline({...buildTicket(), number: null})).toMatchObject([
    {event: {type: 'created'}},
  ]);
});

describe('the closing user', () => {
  const resolution = 'Replaced roller';
  const closedEvent = buildTicketEvent({
    type: 'closed',
    actorId: adminUser.id,
    newValue: resolution,
  });

  test('is the actor of the last Close', () => {
    expect(
      getClosingUserId(buildTicket({resolution, events: [closedEvent]})),
    ).toBe(adminUser.id);
  });

  test('is unknown while the Close after a Reopen is unsent', () => {
    const events = [closedEvent, buildTicketEvent({type: 'reopened'})];

    expect(getClosingUserId(buildTicket({resolution, events}))).toBeNull();
  });
});
