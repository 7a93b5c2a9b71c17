import type {ReactElement, ReactNode} from 'react';

import type {Action} from '../../components/controls/Action';
import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {PromptHeader} from '../../components/sheets/PromptHeader';
import type {SheetController} from '../../components/sheets/useSheet';

interface Props {
  sheet: SheetController;
  title: string;
  message: string;
  /** What the user can do instead of deleting. */
  alternative: Action | undefined;
  children?: ReactNode;
}

/** Explains why a record cannot be deleted. */
export function InUsePrompt({
  sheet,
  title,
  message,
  alternative,
  children,
}: Props): ReactElement {
  return (
    <BottomSheet
      {...sheet.props}
      footer={
        <ButtonRow>
          <ActionButton
            variant="neutral"
            label={alternative ? 'Cancel' : 'OK'}
            onPress={sheet.close}
          />
          {alternative && (
            <ActionButton
              label={alternative.label}
              onPress={() => sheet.closeThen(alternative.onPress)}
            />
          )}
        </ButtonRow>
      }>
      <PromptHeader
        icon="delete-off-outline"
        tone="error"
        title={title}
        message={message}
      />
      {children}
    </BottomSheet>
  );
}
