import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {LIST_PANE_WIDTH} from '../../config/metrics';
import {PaneContext, useIsTwoPane} from './panes';
import {ScreenScaffold} from './ScreenScaffold';

interface Props {
  list: ReactNode;
  /** An empty list has nothing to select, so it fills the window. */
  isListEmpty: boolean;
  detail: ReactNode;
  /** Fills the detail pane while there is no `detail`. */
  placeholder: ReactNode;
}

/** Shows `detail` beside `list` in a large window, and only `list` otherwise. */
export function TwoPaneLayout({
  list,
  isListEmpty,
  detail,
  placeholder,
}: Props): ReactElement {
  const isTwoPane = useIsTwoPane() && (!isListEmpty || Boolean(detail));
  return (
    <View style={styles.row}>
      <View style={isTwoPane ? styles.listPane : styles.fill}>
        <PaneContext value={isTwoPane ? 'list' : 'single'}>{list}</PaneContext>
      </View>
      {isTwoPane && (
        <View style={styles.fill}>
          <PaneContext value="detail">
            {detail || <ScreenScaffold>{placeholder}</ScreenScaffold>}
          </PaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  listPane: {width: LIST_PANE_WIDTH},
  fill: {flex: 1},
});
