import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FlatList} from 'react-native-actions-sheet';

import {ActionButton} from '../../components/controls/ActionButton';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import type {SheetProps} from '../../components/sheets/useSheetPresence';
import {spacing} from '../../config/metrics';

interface Props<Item> extends SheetProps {
  title: string;
  subtitle?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A read-only, virtualized list in a sheet. */
export function ListSheet<Item>({
  items,
  renderItem,
  ...sheetProps
}: Props<Item>): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={false}
      footer={
        <ActionButton
          variant="neutral"
          label="Done"
          onPress={sheetProps.onDismiss}
        />
      }>
      <FlatList
        data={items}
        renderItem={({item}) => renderItem(item)}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: {maxHeight: 480},
  content: {gap: spacing.field},
});
