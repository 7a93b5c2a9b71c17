import type {ReactElement, ReactNode} from 'react';

import {ActionButton} from '../controls/ActionButton';
import {ButtonRow} from '../controls/ButtonRow';
import {BottomSheet} from './BottomSheet';
import type {SheetProps} from './BottomSheet';

interface Props extends SheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A sheet with fields, Cancel and a submit button. */
export function FormSheet({
  submitLabel,
  isSubmitting,
  onSubmit,
  ...sheetProps
}: Props): ReactElement {
  // The button can still be pressed during the closing animation.
  function submitOnce(): void {
    if (sheetProps.isOpen && !isSubmitting) {
      onSubmit();
    }
  }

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
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitOnce}
          />
        </ButtonRow>
      }
    />
  );
}
