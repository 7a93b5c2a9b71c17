import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/content/Icon';
import type {IconName} from '../../components/content/Icon';
import {Typography} from '../../components/content/Typography';
import type {ColorToken} from '../../config/colors';

export interface IconLabelProps {
  icon: IconName;
  label: string;
  color: ColorToken;
}

export function IconLabel({icon, label, color}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={17} color={color} />
      <Typography variant="pill" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 3},
  label: {flexShrink: 1},
});
