import type {Priority, TicketEvent} from '../../../api/types';
import type {IconName} from '../../../components/content/Icon';
import type {Tone} from '../../../config/colors';
import {PRIORITY_LABELS} from '../../../domain/ticketPriority';
import type {TimelineEntry} from '../../../domain/timeline';
import {formatMoney} from '../../../utils/money';
import {formatCount} from '../../../utils/plural';

export type ActivityEntry = Exclude<TimelineEntry, {type: 'comment'}>;

/** Plain text, followed by an optional value in bold. */
type Phrase = [text: string, value?: string | null];

interface Activity {
  icon: IconName;
  tone?: Tone;
  /** The sentence after the author's name. */
  phrases: Phrase[];
}

function describeAssignment(
  {oldValue, newValue}: TicketEvent,
  authorName: string,
): Phrase[] {
  if (!newValue) {
    return [['unassigned', oldValue]];
  }
  if (oldValue) {
    return [
      ['reassigned it from', oldValue],
      ['to', newValue],
    ];
  }
  return newValue === authorName
    ? [['took the ticket']]
    : [['assigned', newValue]];
}

function describeFieldChange(event: TicketEvent): Phrase[] {
  const fieldName = event.field?.replace(/Id$/, '');
  const [oldValue, newValue] = [event.oldValue, event.newValue].map(value =>
    fieldName === 'priority' ? PRIORITY_LABELS[value as Priority] : value,
  );
  if (fieldName === 'description') {
    return [['changed the description']];
  }
  if (!oldValue) {
    return [[`set the ${fieldName} to`, newValue]];
  }
  if (!newValue) {
    return [[`removed the ${fieldName}`, oldValue]];
  }
  return [
    [`changed the ${fieldName} from`, oldValue],
    ['to', newValue],
  ];
}

function describeEvent(event: TicketEvent, authorName: string): Activity {
  switch (event.type) {
    case 'created':
      return {icon: 'plus', phrases: [['created the ticket']]};
    case 'field_changed':
      return {icon: 'pencil-outline', phrases: describeFieldChange(event)};
    case 'assigned':
      return {
        icon: 'account-arrow-right-outline',
        phrases: describeAssignment(event, authorName),
      };
    case 'started':
      return {icon: 'play-outline', phrases: [['started work']]};
    case 'closed':
      return {icon: 'check', tone: 'success', phrases: [['closed the ticket']]};
    case 'reopened':
      return {icon: 'restore', phrases: [['reopened the ticket']]};
    case 'cost_removed':
      return {
        icon: 'trash-can-outline',
        phrases: [['removed the cost', event.oldValue]],
      };
    case 'file_removed':
      return {
        icon: 'trash-can-outline',
        phrases: [['removed', event.oldValue]],
      };
    default:
      // A newer server can send a type that this version does not know.
      return {icon: 'pencil-outline', phrases: [['changed the ticket']]};
  }
}

export function describeActivity(
  entry: ActivityEntry,
  authorName: string,
): Activity {
  switch (entry.type) {
    case 'event':
      return describeEvent(entry.event, authorName);
    case 'images':
      return {
        icon: 'image-outline',
        phrases: [[`added ${formatCount(entry.files.length, 'image')}`]],
      };
    case 'attachment':
      return {icon: 'paperclip', phrases: [['attached a file']]};
    case 'cost': {
      const {amount, currency, description} = entry.cost;
      return {
        icon: 'cash-multiple',
        phrases: [
          ['added', formatMoney(amount, currency)],
          [`for “${description}”`],
        ],
      };
    }
  }
}
