import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import {OpacityPressable} from '../controls/OpacityPressable';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Typography} from './Typography';

interface Props {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  /** Shown in a lighter style while there is no `value`. */
  placeholder?: string;
  /** A line below `value`. */
  caption?: string;
  onPress?: () => void;
}

export function DetailField({
  icon,
  label,
  value,
  placeholder = 'None',
  caption,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      <IconCircle icon={icon} tone="neutral" size={32} />
      <View style={styles.text}>
        <Typography variant="label" color="onSurfaceVariant">
          {label}
        </Typography>
        {value ? (
          <Typography
            variant="secondaryBold"
            color={onPress ? 'primary' : 'onSurface'}
            selectable={!onPress}>
            {value}
          </Typography>
        ) : (
          <Typography variant="secondary" color="onSurfaceVariant">
            {placeholder}
          </Typography>
        )}
        {caption !== undefined && (
          <Typography variant="secondary" color="onSurfaceVariant">
            {caption}
          </Typography>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.field}>
        {content}
      </View>
    );
  }
  return (
    <OpacityPressable
      aria-label={`${label}: ${value}`}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.field}>
      {content}
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
    marginVertical: -7,
    paddingVertical: 7,
  },
  text: {flex: 1},
});
