import {useState} from 'react';
import type {z} from 'zod';

import {useTextDraft} from '../../../hooks/useTextDraft';
import type {TextDraftName} from '../../../sync/editing/ticketWrites';

interface TextFormOptions {
  draftName: TextDraftName;
  ticketId: string;
  field: z.ZodType<string, string>;
  onSubmit: (text: string) => void;
}

interface TextForm {
  text: string;
  setText: (text: string) => void;
  /** Set from a refused submit until the text is valid. */
  error: string | undefined;
  submitText: () => void;
}

/** A form of one text field whose value is a stored draft. */
export function useTextForm({
  draftName,
  ticketId,
  field,
  onSubmit,
}: TextFormOptions): TextForm {
  const {text, setText} = useTextDraft(draftName, ticketId);
  const [wasRefused, setWasRefused] = useState(false);
  const result = field.safeParse(text);

  function submitText(): void {
    setWasRefused(!result.success);
    if (result.success) {
      onSubmit(result.data);
    }
  }

  const error = wasRefused ? result.error?.issues[0]?.message : undefined;
  return {text, setText, error, submitText};
}
