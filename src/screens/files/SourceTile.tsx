import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {IconName} from '../../components/content/Icon';
import {IconCircle} from '../../components/content/IconCircle';
import {Typography} from '../../components/content/Typography';
import {OpacityPressable} from '../../components/controls/OpacityPressable';
import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';

export interface SourceTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function SourceTile({
  icon,
  label,
  onPress,
}: SourceTileProps): ReactElement {
  const colors = useThemeColors();
  return (
    <OpacityPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, {backgroundColor: colors.background}]}>
      <IconCircle icon={icon} size={48} />
      <Typography variant="secondaryBold" style={styles.label}>
        {label}
      </Typography>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 4,
    paddingVertical: spacing.gutter,
    borderRadius: radii.control,
  },
  label: {textAlign: 'center'},
});
