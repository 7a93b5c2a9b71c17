import {z} from 'zod';

import type {Member, Role, Schemas} from '../api/types';
import {TEXT_LIMITS} from '../config/fieldLimits';
import {createCurrencyField, createTextField} from './fields';
import {foldText} from './text';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Administrator',
  owner: 'Owner',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Works on tickets, assets and master data',
  owner: 'Also manages members and the workspace',
};

export const newWorkspaceSchema = z.object({
  name: createTextField(TEXT_LIMITS.WorkspaceName),
});

export const workspaceSettingsSchema = newWorkspaceSchema.extend({
  currency: createCurrencyField(),
});

type InvitationValues = Schemas['InvitationCreate'];

/** Mail programs copy an address as `Name <name@example.com>`. A list of several stays as it is. */
function removeDisplayName(text: string): string {
  return /^[^<>]*<([^<>]+)>[\s;]*$/.exec(text)?.[1] ?? text;
}

export function createInvitationSchema(
  members: Member[],
): z.ZodType<InvitationValues, InvitationValues> {
  const memberEmails = members.map(({email}) => foldText(email));
  return z.object({
    email: z
      .string()
      .transform(removeDisplayName)
      .pipe(createTextField(TEXT_LIMITS.EmailAddress))
      .pipe(
        z.email({
          pattern: z.regexes.unicodeEmail,
          error: 'Enter an address such as name@example.com.',
        }),
      )
      .refine(
        email => !memberEmails.includes(foldText(email)),
        'This person is already a member.',
      ),
    role: z.enum(['admin', 'owner']),
  });
}
