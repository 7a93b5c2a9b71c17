import {ASSET_STATUS_LABELS} from '../../domain/assetStatus';
import {PRIORITY_LABELS} from '../../domain/ticketPriority';
import {TICKET_STATUS_LABELS} from '../../domain/ticketStatus';
import {formatDateOnly} from '../../utils/dates';
import {formatAmount} from '../../utils/money';

/** The fields whose API name is not the word that users know. */
const FIELD_LABELS: Record<string, string> = {
  active: '“Active” setting',
  assetId: 'linked asset',
  assigneeId: 'assignee',
  categoryId: 'category',
  contractId: 'contract',
  contractNo: 'contract number',
  endDate: 'end date',
  from: 'start date',
  inventoryNo: 'inventory number',
  monthlyCost: 'monthly cost',
  purchaseDate: 'purchase date',
  purchasePrice: 'purchase price',
  siteId: 'site',
  startDate: 'start date',
  text: 'search text',
  to: 'end date',
  typeCategoryId: 'type',
  unassigned: '“Unassigned” filter',
  body: 'comment',
  unitPrice: 'unit price',
};

const OPTION_LABELS: Record<string, string> = {
  ...TICKET_STATUS_LABELS,
  ...ASSET_STATUS_LABELS,
  ...PRIORITY_LABELS,
};

/** Returns the field's name as it reads inside a sentence. */
export function getFieldLabel(name: string): string {
  return FIELD_LABELS[name] ?? name;
}

function formatText(name: string, text: string): string {
  switch (name) {
    case 'status':
    case 'statuses':
    case 'priority':
    case 'priorities':
      return OPTION_LABELS[text] ?? text;
    case 'purchaseDate':
    case 'startDate':
    case 'endDate':
    case 'from':
    case 'to':
      return formatDateOnly(text);
    case 'purchasePrice':
    case 'monthlyCost':
    case 'unitPrice':
      // A draft holds an amount as it was typed.
      return /^\d+\.\d\d$/.test(text) ? formatAmount(text) : text;
    default:
      return text;
  }
}

/** Formats the value of any field but a reference. An empty value gives an empty text. */
export function formatFieldValue(name: string, value: unknown): string {
  if (Array.isArray(value)) {
    return value.map(item => formatFieldValue(name, item)).join(', ');
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'string' && value !== ''
    ? formatText(name, value)
    : '';
}

/** `title`, `title and site` or `title, site and priority` */
export function joinWords(words: string[]): string {
  return [words.slice(0, -1).join(', '), ...words.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}
