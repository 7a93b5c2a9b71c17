import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {Typography} from '../../components/content/Typography';
import {OpacityPressable} from '../../components/controls/OpacityPressable';
import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {IMPORT_LIMITS_TEXT} from '../../utils/importText';

export function ChooseFileTile({onPress}: {onPress: () => void}): ReactElement {
  const colors = useThemeColors();
  return (
    <OpacityPressable
      aria-label="Choose CSV file"
      onPress={onPress}
      style={[
        styles.tile,
        {backgroundColor: colors.primaryContainer, borderColor: colors.primary},
      ]}>
      <Icon name="file-upload-outline" size={36} color="primary" />
      <Typography variant="bodyBold" color="primary" style={styles.text}>
        Choose CSV file
      </Typography>
      <Typography
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.text}>
        Up to {IMPORT_LIMITS_TEXT}
      </Typography>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    padding: 1.5 * spacing.gutter,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
  text: {textAlign: 'center'},
});
