import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../config/metrics';
import type {TextVariant} from '../../config/typography';
import {Icon} from './Icon';
import {Typography} from './Typography';
import {wrappingRowText} from './wrappingRowText';

const MIN_TEXT_WIDTH = 110;

export interface RowContentProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Truncates the title and the subtitle, for a row whose detail shows them whole. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** Shown directly after the title. */
  badge?: ReactNode;
  /** Not interactive. Wraps below the text when the row is too narrow. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function RowContent({
  title,
  titleVariant = 'bodyBold',
  subtitle,
  maxLineCount,
  leading,
  badge,
  trailing,
  hasChevron,
  children,
}: RowContentProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const numberOfLines = maxLineCount && Math.ceil(maxLineCount * fontScale);
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.wrappingRow, styles.body]}>
        <View
          style={[wrappingRowText, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <View style={styles.wrappingRow}>
            <Typography
              variant={titleVariant}
              numberOfLines={numberOfLines}
              style={styles.title}>
              {title}
            </Typography>
            {badge}
          </View>
          {subtitle ? (
            <Typography
              variant="secondary"
              color="onSurfaceVariant"
              numberOfLines={numberOfLines}>
              {subtitle}
            </Typography>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" size={22} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.row},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: 2,
  },
  body: {flex: 1},
  title: {maxWidth: '100%'},
});
