import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import type {Action} from '../controls/Action';
import {HeadingRow} from './HeadingRow';

interface Props {
  title?: string;
  /** Secondary text opposite the title. */
  meta?: string;
  action?: Action;
  onPress?: () => void;
  /** The accessible name of a pressable card. The default is its text. */
  label?: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  meta,
  action,
  onPress,
  label,
  isSelected,
  style,
  children,
}: Props): ReactElement {
  const colors = useThemeColors();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: isSelected ? colors.primary : colors.outlineVariant,
      boxShadow: isSelected
        ? `inset 0 0 0 1px ${colors.primary}`
        : `0 1px 2px ${colors.cardShadow}`,
    },
    style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <HeadingRow
          variant="cardTitle"
          title={title}
          meta={meta}
          action={action}
        />
      )}
      {children}
    </>
  );

  if (!onPress) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={cardStyle}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.row,
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
