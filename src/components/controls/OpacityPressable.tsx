import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';

import {opacities} from '../../config/metrics';

interface Props extends PressableProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** For controls that are drawn smaller than their touch target, where a ripple would overflow. */
export function OpacityPressable({
  style,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
