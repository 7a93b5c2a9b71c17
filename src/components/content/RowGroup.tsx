import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';

import {spacing} from '../../config/metrics';
import {Card} from './Card';

/** A card with a divider between its children. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider bold />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: spacing.row}});
