import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DimensionValue} from 'react-native';

import {spacing} from '../../config/metrics';
import {Card} from '../content/Card';
import {SkeletonBar} from './SkeletonBar';

export type SkeletonVariant = 'ticket' | 'row';

interface Props {
  variant: SkeletonVariant;
  titleWidth: DimensionValue;
}

export function RowSkeleton({variant, titleWidth}: Props): ReactElement {
  if (variant === 'row') {
    return (
      <Card style={styles.rowCard}>
        <SkeletonBar width={44} height={44} />
        <View style={styles.fill}>
          <SkeletonBar width={titleWidth} height={14} />
          <SkeletonBar width="45%" height={12} />
        </View>
        <SkeletonBar width={56} height={24} />
      </Card>
    );
  }
  return (
    <Card>
      <SkeletonBar width="38%" height={12} />
      <SkeletonBar width={titleWidth} height={16} />
      <View style={styles.pillRow}>
        <SkeletonBar width={64} height={24} />
        <View style={styles.fill}>
          <SkeletonBar width={52} height={12} />
        </View>
        <SkeletonBar width={24} height={24} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rowCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.row,
  },
  pillRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  fill: {flex: 1, gap: spacing.small},
});
