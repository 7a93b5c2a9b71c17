import {useDeferredValue, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {IconAction} from '../../../components/controls/IconAction';
import {TextLink} from '../../../components/controls/TextLink';
import {TextField} from '../../../components/forms/TextField';
import {useFormField} from '../../../components/forms/useFormField';
import {MAX_CONTENT_WIDTH, TOUCH_TARGET_SIZE} from '../../../config/metrics';
import {SimilarTicketsPanel} from './SimilarTicketsPanel';

/** A longer title, or a larger font, needs the width of the button's label. */
const MAX_LENGTH_BESIDE_LABEL = {narrow: 16, wide: 48};
const MAX_FONT_SCALE_BESIDE_LABEL = 1.3;

/** One line of text that wraps, so that a long title stays readable. */
export function TitleField({ticketId}: {ticketId: string}): ReactElement {
  const {value: title, onChange, error} = useFormField<string>('title');
  const comparedTitle = useDeferredValue(title);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const {width, fontScale} = useWindowDimensions();
  const fieldSize = width < MAX_CONTENT_WIDTH ? 'narrow' : 'wide';
  const isLabelHidden =
    title.length > MAX_LENGTH_BESIDE_LABEL[fieldSize] ||
    fontScale > MAX_FONT_SCALE_BESIDE_LABEL;
  const findAction = {
    icon: 'text-search',
    label: 'Find similar',
    onPress: () => setIsPanelOpen(true),
  } as const;

  return (
    <>
      <TextField
        multiline
        label="Title"
        placeholder="What is wrong?"
        value={title}
        onChangeText={text => onChange(text.replace(/[\t\r\n]+/g, ' '))}
        error={error}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        style={styles.input}
        trailing={
          isLabelHidden ? (
            <IconAction {...findAction} color="primary" isCompact />
          ) : (
            <TextLink {...findAction} />
          )
        }
      />
      {isPanelOpen && (
        <SimilarTicketsPanel
          title={comparedTitle}
          excludedTicketId={ticketId}
          onHide={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: TOUCH_TARGET_SIZE, paddingTop: 14},
});
