import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {Typography} from '../../components/content/Typography';
import {DashedTile} from '../../components/controls/DashedTile';
import {spacing} from '../../config/metrics';
import {IMPORT_LIMITS_TEXT} from '../../utils/importText';

export function ChooseFileTile({onPress}: {onPress: () => void}): ReactElement {
  return (
    <DashedTile label="Choose CSV file" onPress={onPress} style={styles.tile}>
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
    </DashedTile>
  );
}

const styles = StyleSheet.create({
  tile: {padding: 1.5 * spacing.gutter},
  text: {textAlign: 'center'},
});
