import {useContext, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {FAB_SIZE, MAX_CONTENT_WIDTH, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import type {Action} from '../controls/Action';
import {SnackbarOutlet} from '../states/SnackbarOutlet';
import {FloatingAction} from './FloatingAction';
import {FooterBar} from './FooterBar';
import {PaneContext} from './panes';
import {ScreenHeader} from './ScreenHeader';
import type {ScreenHeaderProps} from './ScreenHeader';
import {ScrollBody} from './ScrollBody';
import type {ScrollBodyProps, ScrollLayout} from './ScrollBody';
import {useScreenInsets} from './useScreenInsets';

interface ScreenScaffoldProps
  extends
    ScreenHeaderProps,
    Pick<ScrollBodyProps, 'refresh' | 'scrollRef' | 'children'> {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays below the header while the content scrolls. */
  banner?: ReactNode;
  footer?: ReactNode;
  fab?: Action;
  /** `fill` adds neither scrolling nor padding, for a list that has its own. */
  layout?: ScrollLayout | 'fill';
}

export function ScreenScaffold({
  header,
  banner,
  footer,
  fab,
  layout = 'scroll',
  refresh,
  scrollRef,
  children,
  ...headerProps
}: ScreenScaffoldProps): ReactElement {
  const colors = useThemeColors();
  const pane = useContext(PaneContext);
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? 0 : insets.bottom;
  const fabClearance = fab ? FAB_SIZE + spacing.gutter : 0;
  const maxWidth = layout === 'wide' ? undefined : MAX_CONTENT_WIDTH;

  return (
    <View style={[styles.fill, {backgroundColor: colors.background}]}>
      {header ?? <ScreenHeader {...headerProps} />}
      <View
        style={[
          styles.fill,
          pane === 'detail' && styles.paneDivider,
          {borderColor: colors.outlineVariant},
        ]}>
        <View style={[styles.fill, insets.sidePadding]}>
          <View style={[styles.banner, {maxWidth}]}>{banner}</View>
          {layout === 'fill' ? (
            children
          ) : (
            <ScrollBody
              layout={layout}
              refresh={refresh}
              scrollRef={scrollRef}
              footerHeight={footerHeight}
              paddingBottom={spacing.gutter + bottomInset + fabClearance}>
              {children}
            </ScrollBody>
          )}
          <View
            style={[styles.overlay, insets.sidePadding, {bottom: bottomInset}]}>
            {pane !== 'list' && <SnackbarOutlet />}
            {fab && <FloatingAction {...fab} />}
          </View>
        </View>
        {footer ? (
          <FooterBar maxWidth={maxWidth} onHeightChange={setFooterHeight}>
            {footer}
          </FooterBar>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  paneDivider: {borderStartWidth: 1},
  banner: {
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    paddingHorizontal: spacing.gutter,
  },
  overlay: {
    zIndex: 1,
    position: 'absolute',
    start: 0,
    end: 0,
    pointerEvents: 'box-none',
  },
});
