import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {spacing} from '../../config/metrics';
import {RowSkeleton} from './RowSkeleton';
import type {SkeletonVariant} from './RowSkeleton';

const PULSE_DURATION_MS = 900;

interface Props {
  variant?: SkeletonVariant;
  rowCount?: number;
}

/** Has no gutter: render it as a list's empty component or in a scrolling scaffold. */
export function ListSkeleton({
  variant = 'row',
  rowCount = 8,
}: Props): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}>
      {Array.from({length: rowCount}, (_value, index) => (
        <RowSkeleton
          key={index}
          variant={variant}
          titleWidth={`${80 - ((index * 18) % 30)}%`}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.cardGap}});
