import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Typography} from '../../components/content/Typography';
import {spacing} from '../../config/metrics';
import {useAppVersion} from '../../hooks/useAppVersion';

export function VersionLabel(): ReactElement {
  const appVersion = useAppVersion();
  return (
    <Typography
      variant="secondary"
      color="onSurfaceVariant"
      style={styles.label}>
      {`Version ${appVersion}`}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: {marginTop: 'auto', paddingTop: spacing.gutter, textAlign: 'center'},
});
