import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';

import {MAX_CONTENT_WIDTH, radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {HeadingRow} from '../content/HeadingRow';
import {Typography} from '../content/Typography';
import type {Action} from '../controls/Action';
import {RevealViewContext} from '../layout/useScrollReveal';
import {type SheetProps, useSheetPresence} from './useSheetPresence';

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
  const bindings = useSheetPresence(sheetProps);
  // A field in the sheet must not scroll the screen behind it.
  const content = (
    <RevealViewContext value={null}>{children}</RevealViewContext>
  );
  return (
    <ActionSheet
      {...bindings}
      gestureEnabled
      disableElevation
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{role: 'button', 'aria-label': 'Dismiss'}}
      indicatorStyle={{...styles.handle, backgroundColor: colors.outline}}
      containerStyle={{...styles.sheet, backgroundColor: colors.surface}}>
      <View onAccessibilityEscape={sheetProps.onDismiss} style={styles.body}>
        {title !== undefined && (
          <View style={styles.gutter}>
            <HeadingRow variant="title" title={title} action={action} />
            {subtitle !== undefined && (
              <Typography color="onSurfaceVariant">{subtitle}</Typography>
            )}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.gutter, styles.stack]}>
            {content}
          </ScrollView>
        ) : (
          <View style={[styles.gutter, styles.stack, styles.shrinkable]}>
            {content}
          </View>
        )}
        {footer ? <View style={styles.gutter}>{footer}</View> : null}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {width: 44, height: 4, marginTop: 10, marginBottom: 0, opacity: 0.5},
  body: {
    flexShrink: 1,
    gap: spacing.field,
    paddingTop: spacing.field,
    paddingBottom: spacing.gutter,
  },
  gutter: {paddingHorizontal: spacing.gutter},
  stack: {gap: spacing.field},
  shrinkable: {flexShrink: 1},
});
