import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorToken} from '../../config/colors';
import {spacing} from '../../config/metrics';
import type {TextVariant} from '../../config/typography';
import type {Action} from '../controls/Action';
import {TextLink} from '../controls/TextLink';
import {Typography} from './Typography';
import {wrappingRowText} from './wrappingRowText';

interface Props {
  title: string;
  variant: TextVariant;
  color?: ColorToken;
  maxLineCount?: number;
  meta?: string;
  action?: Action;
}

export function HeadingRow({
  title,
  variant,
  color,
  maxLineCount,
  meta,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Typography
        role="heading"
        variant={variant}
        color={color}
        numberOfLines={maxLineCount}
        style={wrappingRowText}>
        {title}
      </Typography>
      {meta !== undefined && (
        <Typography variant="secondary" color="onSurfaceVariant">
          {meta}
        </Typography>
      )}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.row,
  },
});
