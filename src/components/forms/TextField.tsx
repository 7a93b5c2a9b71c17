import {useState} from 'react';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {inputTextStyle} from '../../config/typography';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';
import {useInputBoxStyle} from './useInputBoxStyle';

export interface TextFieldProps extends FieldProps, TextInputProps {
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const FOCUS_NEXT_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** The return key moves to the next field, unless the caller configures that key. */
export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({hasError: Boolean(error), isFocused});
  const {multiline, returnKeyType, enterKeyHint, onSubmitEditing} = inputProps;
  const hasOwnReturnKey =
    multiline || returnKeyType || enterKeyHint || onSubmitEditing;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...(hasOwnReturnKey ? undefined : FOCUS_NEXT_PROPS)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.multiline,
            {color: colors.onSurface},
            style,
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -1,
    paddingStart: spacing.row,
    paddingEnd: 4,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingTop: spacing.row,
    paddingBottom: spacing.row,
    textAlignVertical: 'top',
  },
});
