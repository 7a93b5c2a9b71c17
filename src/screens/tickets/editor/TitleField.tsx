import {useDeferredValue, useState} from 'react';
import type {ReactElement} from 'react';

import {IconAction} from '../../../components/controls/IconAction';
import {TextLink} from '../../../components/controls/TextLink';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useFormField} from '../../../components/forms/useFormField';
import {SimilarTicketsPanel} from './SimilarTicketsPanel';

/** A longer title needs the width of the button's label. */
const MAX_LENGTH_BESIDE_LABEL = 16;

export function TitleField({ticketId}: {ticketId: string}): ReactElement {
  const title = useDeferredValue(useFormField<string>('title').value);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const findAction = {
    icon: 'text-search',
    label: 'Find similar',
    onPress: () => setIsPanelOpen(true),
  } as const;

  return (
    <>
      <FormTextField
        name="title"
        label="Title"
        placeholder="What is wrong?"
        trailing={
          title.length > MAX_LENGTH_BESIDE_LABEL ? (
            <IconAction {...findAction} color="primary" isCompact />
          ) : (
            <TextLink {...findAction} />
          )
        }
      />
      {isPanelOpen && (
        <SimilarTicketsPanel
          title={title}
          excludedTicketId={ticketId}
          onHide={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}
