import {FormikProvider} from 'formik';
import type {ReactElement, ReactNode} from 'react';

import type {Action} from '../../components/controls/Action';
import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import type {
  ScrollBodyProps,
  ScrollLayout,
} from '../../components/layout/ScrollBody';
import type {RecordEditor} from '../../hooks/useRecordEditor';
import {EditorNotices} from '../syncStatus/EditorNotices';

/** The longest label that fits half of the footer on a narrow phone. */
const MAX_SHORT_LABEL_LENGTH = 12;

interface Props<Values> extends Pick<ScrollBodyProps, 'scrollRef'> {
  editor: RecordEditor<Values>;
  /** The lower-case name of the record type, such as "asset". */
  noun: string;
  layout?: ScrollLayout;
  /** A button beside Save. */
  secondaryAction?: Action;
  children: ReactNode;
}

export function EditorScaffold<Values>({
  editor,
  noun,
  layout = 'form',
  scrollRef,
  secondaryAction,
  children,
}: Props<Values>): ReactElement {
  const hasLongLabel =
    (secondaryAction?.label.length ?? 0) > MAX_SHORT_LABEL_LENGTH;
  return (
    <FormikProvider value={editor.formik}>
      <ScreenScaffold
        title={`${editor.isNew ? 'New' : 'Edit'} ${noun}`}
        leading="close"
        layout={layout}
        scrollRef={scrollRef}
        footer={
          <ButtonRow sizing={hasLongLabel ? 'content' : 'equal'}>
            {secondaryAction && (
              <ActionButton
                {...secondaryAction}
                variant="tonal"
                disabled={editor.isSaving}
              />
            )}
            <ActionButton
              label="Save"
              isLoading={editor.isSaving}
              onPress={editor.save}
            />
          </ButtonRow>
        }>
        <EditorNotices editor={editor} />
        {children}
      </ScreenScaffold>
    </FormikProvider>
  );
}
