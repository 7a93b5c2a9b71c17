import {useEffect} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import {spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import type {Action} from '../controls/Action';
import {useDoubleTapGuard} from '../controls/useDoubleTapGuard';
import {RevealViewContext} from '../layout/useScrollReveal';
import {SheetHeading} from './SheetHeading';
import {SheetLayout} from './SheetLayout';
import {sheetStyles} from './sheetStyles';
import {useSheetPresence} from './useSheetPresence';
import type {SheetProps} from './useSheetPresence';

export type {SheetProps};

interface Props extends SheetProps {
  title?: string;
  subtitle?: string;
  /** A link opposite the title. */
  action?: Action;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Pass false when `children` contain their own list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** Mounts its content only while it is on screen. Reanimated applies the reduce-motion setting. */
export function BottomSheet({
  title,
  subtitle,
  action,
  footer,
  isScrollable = true,
  children,
  ...sheetProps
}: Props): ReactElement {
  const colors = useThemeColors();
  const {key, ...bindings} = useSheetPresence(sheetProps);
  const {recordTap, runUnlessDoubleTap} = useDoubleTapGuard();

  useEffect(() => {
    if (sheetProps.isOpen) {
      recordTap();
    }
  }, [sheetProps.isOpen, recordTap]);

  return (
    <ActionSheet
      key={key}
      {...bindings}
      gestureEnabled
      disableElevation
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{
        role: 'button',
        'aria-label': 'Dismiss',
        onPress: () => runUnlessDoubleTap(sheetProps.onDismiss),
      }}
      indicatorStyle={{...styles.handle, backgroundColor: colors.outline}}
      containerStyle={{
        ...sheetStyles.surface,
        backgroundColor: colors.surface,
      }}>
      <View onAccessibilityEscape={sheetProps.onDismiss} style={styles.body}>
        <SheetLayout
          isScrollable={isScrollable}
          heading={
            title !== undefined && (
              <SheetHeading title={title} subtitle={subtitle} action={action} />
            )
          }
          footer={footer}>
          {/* A field in the sheet must not scroll the screen behind it. */}
          <RevealViewContext value={null}>{children}</RevealViewContext>
        </SheetLayout>
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  handle: {width: 44, height: 4, marginTop: 10, marginBottom: 0, opacity: 0.5},
  body: {
    flexShrink: 1,
    gap: spacing.field,
    paddingTop: spacing.field,
    paddingBottom: spacing.card,
  },
});
