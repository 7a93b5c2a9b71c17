import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Typography} from '../../../components/content/Typography';
import {spacing} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import {ExpandableText} from '../ExpandableText';

interface Props {
  label?: string;
  text: string | null;
}

export function QuotedText({label, text}: Props): ReactElement | null {
  const colors = useThemeColors();
  if (!text) {
    return null;
  }
  return (
    <View style={[styles.quote, {borderColor: colors.outlineVariant}]}>
      {label !== undefined && (
        <Typography variant="label" color="onSurfaceVariant">
          {label}
        </Typography>
      )}
      <ExpandableText text={text} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {paddingStart: spacing.cardGap, borderStartWidth: 2},
});
