import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import {Typography} from './Typography';

interface Props {
  title: string;
  message: string;
}

export function CenteredMessage({title, message}: Props): ReactElement {
  return (
    <View style={styles.block}>
      <Typography role="heading" variant="title" style={styles.text}>
        {title}
      </Typography>
      <Typography color="onSurfaceVariant" style={styles.text}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {width: '100%', maxWidth: 420, gap: spacing.small},
  text: {textAlign: 'center'},
});
