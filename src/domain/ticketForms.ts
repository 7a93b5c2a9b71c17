import {z} from 'zod';

import {TEXT_LIMITS} from '../config/fieldLimits';
import {calculateAmount} from './costs';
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

/** Returns the values of a ticket or a template. Fields that `source` lacks are blank. */
export function getTicketFormValues(
  source: Partial<TicketFormValues> = {},
): TicketFormValues {
  return {
    title: source.title ?? '',
    description: source.description ?? '',
    priority: source.priority ?? 'normal',
    categoryId: source.categoryId ?? null,
    siteId: source.siteId ?? null,
    assetId: source.assetId ?? null,
    assigneeId: source.assigneeId ?? null,
  };
}

export const commentField = createTextField(TEXT_LIMITS.CommentBody);

export const resolutionField = createTextField(
  TEXT_LIMITS.Resolution,
  `Describe the fix in at least ${TEXT_LIMITS.Resolution.min} characters.`,
);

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

/** Returns the amount of a cost form, or null while its quantity or its price is invalid. */
export function calculateFormAmount(values: CostFormValues): string | null {
  const {data} = costFormSchema
    .pick({quantity: true, unitPrice: true})
    .safeParse(values);
  return data ? calculateAmount(data) : null;
}
