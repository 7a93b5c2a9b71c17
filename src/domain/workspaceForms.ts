import {z} from 'zod';

import type {Role} from '../api/types';
import {TEXT_LIMITS} from '../config/fieldLimits';
import {createCurrencyField, createTextField} from './fields';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Administrator',
  owner: 'Owner',
};

export const newWorkspaceSchema = z.object({
  name: createTextField(TEXT_LIMITS.WorkspaceName),
});

export const workspaceSettingsSchema = newWorkspaceSchema.extend({
  currency: createCurrencyField(),
});

export const invitationSchema = z.object({
  email: createTextField(TEXT_LIMITS.EmailAddress).pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an address such as name@example.com.',
    }),
  ),
  role: z.enum(['admin', 'owner']),
});
