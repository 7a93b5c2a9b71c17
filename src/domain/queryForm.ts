import {z} from 'zod';

import type {SavedQuery} from '../api/types';
import {TEXT_LIMITS} from '../config/fieldLimits';
import {
  createOptionalDateField,
  createOptionalReferenceField,
  createOptionalTextField,
  createTextField,
} from './fields';
import {EMPTY_TICKET_FILTER} from './ticketFilter';
import type {TicketFilter} from './ticketFilter';
import {PRIORITIES} from './ticketPriority';
import {TICKET_STATUSES} from './ticketStatus';
import {DATE_ORDER_MESSAGE} from './validation';

/** The part of the form that Run needs. */
export const filterFormSchema = z
  .object({
    text: createOptionalTextField(TEXT_LIMITS.SearchText),
    statuses: z.array(z.enum(TICKET_STATUSES)),
    priorities: z.array(z.enum(PRIORITIES)),
    assigneeId: createOptionalReferenceField(),
    unassigned: z.boolean(),
    categoryId: createOptionalReferenceField(),
    siteId: createOptionalReferenceField(),
    assetId: createOptionalReferenceField(),
    from: createOptionalDateField(),
    to: createOptionalDateField(),
  })
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['to'],
    message: DATE_ORDER_MESSAGE,
  });

export const renameFormSchema = z.object({
  name: createTextField(
    TEXT_LIMITS.ShortText,
    'Enter a name to save this query.',
  ),
});

export const queryFormSchema = filterFormSchema.safeExtend(
  renameFormSchema.shape,
);

export type QueryFormValues = z.input<typeof queryFormSchema>;

/** Copies only the criteria, since `filter` can be a whole saved query or list view. */
export function getFilterFormValues(
  filter: TicketFilter,
): z.input<typeof filterFormSchema> {
  return {
    text: filter.text ?? '',
    statuses: filter.statuses,
    priorities: filter.priorities,
    assigneeId: filter.assigneeId,
    unassigned: filter.unassigned,
    categoryId: filter.categoryId,
    siteId: filter.siteId,
    assetId: filter.assetId,
    from: filter.from,
    to: filter.to,
  };
}

export function getQueryFormValues(query?: SavedQuery): QueryFormValues {
  return {
    name: query?.name ?? '',
    ...getFilterFormValues(query ?? EMPTY_TICKET_FILTER),
  };
}
