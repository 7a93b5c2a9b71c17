import {z} from 'zod';

import type {Category, Contract, Site, Template} from '../api/types';
import {TEXT_LIMITS} from '../config/fieldLimits';
import {formatPriceInput} from '../utils/money';
import {
  createCurrencyField,
  createDateField,
  createOptionalDateField,
  createOptionalPriceField,
  createOptionalTextField,
  createTextField,
} from './fields';
import {ticketFormSchema} from './ticketForms';
import {DATE_ORDER_MESSAGE} from './validation';

const nameField = createTextField(TEXT_LIMITS.ShortText, 'Enter a name.');

export const siteFormSchema = z.object({
  name: nameField,
  code: createTextField(TEXT_LIMITS.SiteCode, 'Enter a short code.'),
  city: createOptionalTextField(TEXT_LIMITS.ShortText),
  active: z.boolean(),
});

export function getSiteFormValues(site?: Site): z.input<typeof siteFormSchema> {
  return {
    name: site?.name ?? '',
    code: site?.code ?? '',
    city: site?.city ?? '',
    active: site?.active ?? true,
  };
}

export const contractFormSchema = z
  .object({
    title: createTextField(TEXT_LIMITS.ShortText, 'Enter a title.'),
    vendor: createTextField(TEXT_LIMITS.ShortText, 'Enter the vendor.'),
    contractNo: createTextField(TEXT_LIMITS.ShortText, 'Enter the number.'),
    startDate: createDateField('Choose the start date.'),
    endDate: createOptionalDateField(),
    monthlyCost: createOptionalPriceField(),
    currency: createCurrencyField(),
  })
  .refine(({startDate, endDate}) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: DATE_ORDER_MESSAGE,
  });

export function getContractFormValues(
  contract: Contract | undefined,
  defaults: Pick<Contract, 'startDate' | 'currency'>,
): z.input<typeof contractFormSchema> {
  return {
    title: contract?.title ?? '',
    vendor: contract?.vendor ?? '',
    contractNo: contract?.contractNo ?? '',
    startDate: contract?.startDate ?? defaults.startDate,
    endDate: contract?.endDate ?? null,
    monthlyCost: formatPriceInput(contract?.monthlyCost ?? null),
    currency: contract?.currency ?? defaults.currency,
  };
}

export const categoryFormSchema = z.object({
  name: nameField,
  kind: z.enum(['ticket', 'asset']),
});

export function getCategoryFormValues(
  category?: Category,
): z.input<typeof categoryFormSchema> {
  return {name: category?.name ?? '', kind: category?.kind ?? 'ticket'};
}

export const templateFormSchema = ticketFormSchema
  .pick({title: true, description: true, categoryId: true, priority: true})
  .extend({name: nameField});

export function getTemplateFormValues(
  template?: Template,
): z.input<typeof templateFormSchema> {
  return {
    name: template?.name ?? '',
    title: template?.title ?? '',
    description: template?.description ?? '',
    categoryId: template?.categoryId ?? null,
    priority: template?.priority ?? 'normal',
  };
}
