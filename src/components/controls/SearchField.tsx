import type {ReactElement} from 'react';
import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';

import {toneTokens} from '../../config/colors';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {inputTextStyle} from '../../config/typography';
import {Icon} from '../content/Icon';
import {IconAction} from './IconAction';

const MIN_FULL_PLACEHOLDER_WIDTH = 340;

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. Where it could be clipped, the field shows "Search". */
  placeholder: string;
  tone?: 'neutral' | 'header';
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  tone = 'neutral',
}: SearchFieldProps): ReactElement {
  const colors = useThemeColors();
  const {foreground, background} = toneTokens[tone];
  const isOnHeader = tone === 'header';
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width < MIN_FULL_PLACEHOLDER_WIDTH * fontScale;
  return (
    <View style={[styles.field, {backgroundColor: colors[background]}]}>
      <Icon name="magnify" size={22} color={foreground} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={isNarrow ? 'Search' : placeholder}
        placeholderTextColor={colors[foreground]}
        selectionColor={isOnHeader ? colors.onHeaderVariant : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          {color: isOnHeader ? colors.onHeader : colors.onSurface},
        ]}
      />
      {value !== '' && (
        <IconAction
          icon="close"
          label="Clear search"
          color={foreground}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.row,
    borderRadius: radii.control,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingStart: spacing.small,
    paddingEnd: 0,
  },
});
