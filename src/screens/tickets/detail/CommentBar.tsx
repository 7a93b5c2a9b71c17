import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {IconAction} from '../../../components/controls/IconAction';
import type {DoubleTapGuard} from '../../../components/controls/useDoubleTapGuard';
import {Notice} from '../../../components/states/Notice';
import {spacing, TOUCH_TARGET_SIZE} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import {inputTextStyle} from '../../../config/typography';
import {commentField} from '../../../domain/ticketForms';
import type {FileSelection} from '../../../hooks/useFileSelection';
import {useTicketActions} from '../../../hooks/useTicketActions';
import {useTextForm} from './useTextForm';

interface Props {
  ticketId: string;
  selection: FileSelection;
  /** The camera button takes the position of Send and of Reopen. */
  cameraGuard: DoubleTapGuard;
  onSent: () => void;
}

export function CommentBar({
  ticketId,
  selection,
  cameraGuard,
  onSent,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {addComment} = useTicketActions(ticketId);
  const {text, setText, error, submitText} = useTextForm({
    draftName: 'comment',
    ticketId,
    field: commentField,
    onSubmit(body) {
      cameraGuard.recordTap();
      addComment(body);
      onSent();
    },
  });
  const hasText = text.trim() !== '';

  // Send replaces the camera, which moves to the other side so that a photo still takes one tap.
  const addAction = {
    icon: 'plus',
    label: 'Add to ticket',
    onPress: selection.openSheet,
  } as const;
  const cameraAction = {
    icon: 'camera',
    label: 'Take photo',
    onPress: () => cameraGuard.runUnlessDoubleTap(selection.takePhoto),
  } as const;
  const sendAction = {
    icon: 'send',
    label: 'Send comment',
    onPress: submitText,
  } as const;

  return (
    <>
      {hasText && error && (
        <Notice tone="error" icon="alert-circle-outline" message={error} />
      )}
      <View style={styles.bar}>
        <IconAction variant="tonal" {...(hasText ? cameraAction : addAction)} />
        <TextInput
          multiline
          aria-label="Add comment"
          placeholder="Add comment"
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          value={text}
          onChangeText={setText}
          style={[
            styles.input,
            {color: colors.onSurface, backgroundColor: colors.surfaceVariant},
          ]}
        />
        <IconAction
          variant="primary"
          {...(hasText ? sendAction : cameraAction)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.cardGap},
  input: {
    ...inputTextStyle,
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 3 * TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.gutter,
    paddingTop: 14,
    paddingBottom: 13,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
});
