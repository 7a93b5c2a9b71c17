import {useFormikContext} from 'formik';
import {useState} from 'react';
import type {ReactElement} from 'react';

import type {Template} from '../../../api/types';
import {ChipRow} from '../../../components/controls/ChipRow';
import {ChoiceChip} from '../../../components/controls/ChoiceChip';
import {ConfirmPrompt} from '../../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../../components/sheets/useSheet';
import {sortByName} from '../../../domain/nameSort';
import {getTicketFormValues} from '../../../domain/ticketForms';
import type {TicketFormValues} from '../../../domain/ticketForms';
import {useRecords} from '../../../hooks/useRecords';

/** An undefined template stands for the blank form. */
export function TemplateChips(): ReactElement | null {
  const templates = sortByName(useRecords('templates'));
  const {values, setValues} = useFormikContext<TicketFormValues>();
  const [appliedTemplate, setAppliedTemplate] = useState<Template>();
  const [requestedTemplate, setRequestedTemplate] = useState<Template>();
  const prompt = useSheet();

  const appliedValues = getTicketFormValues(appliedTemplate);
  const hasTypedText = (['title', 'description'] as const).some(
    field =>
      values[field].trim() !== '' && values[field] !== appliedValues[field],
  );

  function applyTemplate(template: Template | undefined): void {
    const {siteId, assetId, assigneeId} = values;
    void setValues(
      getTicketFormValues({...template, siteId, assetId, assigneeId}),
    );
    setAppliedTemplate(template);
  }

  function requestTemplate(template: Template | undefined): void {
    if (template?.id === appliedTemplate?.id) {
      return;
    }
    if (hasTypedText) {
      setRequestedTemplate(template);
      prompt.open();
    } else {
      applyTemplate(template);
    }
  }

  if (templates.length === 0) {
    return null;
  }
  return (
    <>
      <ChipRow isScrollable>
        {[undefined, ...templates].map(template => (
          <ChoiceChip
            key={template?.id ?? 'blank'}
            label={template?.name ?? 'Blank'}
            isSelected={template?.id === appliedTemplate?.id}
            onPress={() => requestTemplate(template)}
          />
        ))}
      </ChipRow>
      <ConfirmPrompt
        {...prompt.props}
        icon="file-replace-outline"
        tone="warning"
        title="Replace your text?"
        message="The title and the description that you typed will be replaced."
        confirmLabel="Replace"
        onConfirm={() => applyTemplate(requestedTemplate)}
      />
    </>
  );
}
