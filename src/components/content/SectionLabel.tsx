import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import type {Action} from '../controls/Action';
import {HeadingRow} from './HeadingRow';

interface Props {
  title: string;
  action?: Action;
}

export function SectionLabel(props: Props): ReactElement {
  return (
    <View style={styles.section}>
      <HeadingRow {...props} variant="label" color="onSurfaceVariant" />
    </View>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.small}});
