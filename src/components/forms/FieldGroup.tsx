import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import {Card} from '../content/Card';
import type {IconName} from '../content/Icon';
import {IconCircle} from '../content/IconCircle';
import {Typography} from '../content/Typography';

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function FieldGroup({icon, title, children}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <IconCircle icon={icon} size={32} />
        <Typography role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  title: {flex: 1},
});
