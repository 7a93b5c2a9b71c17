import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import type {IconName} from '../content/Icon';
import {IconCircle} from '../content/IconCircle';
import {RowContent} from '../content/RowContent';
import type {Action} from '../controls/Action';
import {ActionButton} from '../controls/ActionButton';
import {OpacityPressable} from '../controls/OpacityPressable';
import {BottomSheet} from './BottomSheet';
import type {SheetProps} from './BottomSheet';
import {useCloseThen} from './useCloseThen';

export interface MenuItem extends Action {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface Props extends SheetProps {
  title: string;
  subtitle?: string;
  /** An item's `onPress` is called after the menu has closed. */
  items: readonly MenuItem[];
}

export function ActionMenu({
  title,
  subtitle,
  items,
  ...props
}: Props): ReactElement {
  const {closeThen, sheetProps} = useCloseThen(props);
  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      subtitle={subtitle}
      footer={
        <ActionButton
          variant="neutral"
          label="Cancel"
          onPress={sheetProps.onDismiss}
        />
      }>
      <View>
        {items.map(item => (
          <OpacityPressable
            key={item.label}
            aria-label={item.accessibleLabel ?? item.label}
            accessibilityHint={item.description}
            disabled={item.disabled}
            onPress={() => closeThen(item.onPress)}
            style={styles.item}>
            <RowContent
              leading={
                <IconCircle
                  icon={item.icon}
                  tone={item.isDestructive ? 'error' : 'primary'}
                  size={40}
                />
              }
              title={item.label}
              subtitle={item.description}
            />
          </OpacityPressable>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({item: {paddingVertical: spacing.small}});
