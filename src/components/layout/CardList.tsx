import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FAB_SIZE, MAX_CONTENT_WIDTH, spacing} from '../../config/metrics';
import {useRefreshControl} from './useRefreshControl';
import type {RefreshState} from './useRefreshControl';
import {useScreenInsets} from './useScreenInsets';

const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.gutter;

interface Props<Item> extends FlashListProps<Item> {
  refresh?: RefreshState;
  /** The list returns to its top when this value changes. Pass the filter. */
  scrollResetKey?: unknown;
}

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

/**
 * A virtualized list of cards, for a ScreenScaffold with the `fill` layout. `data` must not
 * come from a deferred value or a transition: FlashList crashes if its render is interrupted.
 */
export function CardList<Item>({
  refresh,
  scrollResetKey,
  ...listProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = useRefreshControl(refresh);
  const {bottom} = useScreenInsets();

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Anchoring would leave a row that is inserted at the top off screen.
        maintainVisibleContentPosition={{disabled: true}}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={{
          ...styles.content,
          paddingBottom: bottom + FAB_CLEARANCE,
        }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  content: {
    flexGrow: 1,
    paddingTop: spacing.row,
    paddingHorizontal: spacing.gutter,
  },
  header: {gap: spacing.cardGap, paddingBottom: spacing.cardGap},
  gap: {height: spacing.cardGap},
});
