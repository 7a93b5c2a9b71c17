import {z} from 'zod';

import {TEXT_LIMITS} from '../config/fieldLimits';
import {
  createCurrencyField,
  createOptionalReferenceField,
  createPriceField,
  createQuantityField,
  createTextField,
} from './fields';
import {PRIORITIES} from './ticketPriority';

export const ticketFormSchema = z.object({
  title: createTextField(
    TEXT_LIMITS.TicketTitle,
    `Enter a title of at least ${TEXT_LIMITS.TicketTitle.min} characters.`,
  ),
  description: createTextField(TEXT_LIMITS.LongText),
  priority: z.enum(PRIORITIES),
  categoryId: createOptionalReferenceField(),
  siteId: createOptionalReferenceField(),
  assetId: createOptionalReferenceField(),
  assigneeId: createOptionalReferenceField(),
});

export type TicketFormValues = z.input<typeof ticketFormSchema>;

export const commentFormSchema = z.object({
  body: createTextField(TEXT_LIMITS.CommentBody, 'Write a comment first.'),
});

export const resolutionFormSchema = z.object({
  resolution: createTextField(
    TEXT_LIMITS.Resolution,
    `Describe the fix in at least ${TEXT_LIMITS.Resolution.min} characters.`,
  ),
});

const costFormSchema = z.object({
  description: createTextField(
    TEXT_LIMITS.CostDescription,
    'Say what the cost is for.',
  ),
  quantity: createQuantityField(),
  unitPrice: createPriceField(),
  currency: createCurrencyField(),
});

export type CostFormValues = z.input<typeof costFormSchema>;

/** `ticketCurrency` is the currency of the ticket's cost lines, or null if it has none. */
export function createCostFormSchema(
  ticketCurrency: string | null,
): typeof costFormSchema {
  return costFormSchema.extend({
    currency: costFormSchema.shape.currency.refine(
      currency => ticketCurrency === null || currency === ticketCurrency,
      `All costs on this ticket must be in ${ticketCurrency}.`,
    ),
  });
}
