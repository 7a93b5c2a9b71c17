import type {ReactElement, ReactNode} from 'react';

import type {Action} from '../controls/Action';
import {ActionButton} from '../controls/ActionButton';
import {ButtonRow} from '../controls/ButtonRow';
import {BottomSheet} from './BottomSheet';
import type {SheetProps} from './BottomSheet';
import {PromptHeader} from './PromptHeader';
import type {PromptHeaderProps} from './PromptHeader';
import {useCloseThen} from './useCloseThen';

export interface ConfirmPromptProps extends SheetProps, PromptHeaderProps {
  confirmLabel: string;
  /** Called after the prompt has closed. */
  onConfirm: () => void;
  secondaryAction?: Action;
  children?: ReactNode;
}

export function ConfirmPrompt({
  icon,
  tone = 'error',
  title,
  message,
  confirmLabel,

  onConfirm,
  secondaryAction,
  children,
  ...props
}: ConfirmPromptProps): ReactElement {
  const {closeThen, sheetProps} = useCloseThen(props);
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <ActionButton
            variant="neutral"
            label="Cancel"
            onPress={sheetProps.onDismiss}
          />
          <ActionButton
            variant={tone === 'error' ? 'danger' : 'primary'}
            label={confirmLabel}

            onPress={() => closeThen(onConfirm)}
          />
        </ButtonRow>
      }>
      <PromptHeader icon={icon} tone={tone} title={title} message={message} />
      {children}
      {secondaryAction && (
        <ActionButton
          {...secondaryAction}
          variant="tonal"
          onPress={() => closeThen(secondaryAction.onPress)}
        />
      )}
    </BottomSheet>
  );
}
