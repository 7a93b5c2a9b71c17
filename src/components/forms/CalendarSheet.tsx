import type {ReactElement, ReactNode} from 'react';
import {Keyboard, Modal, Pressable, StyleSheet, View} from 'react-native';
import {ThemeProvider, useTheme} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../config/metrics';
import type {SheetProps} from '../sheets/BottomSheet';
import {useOpenSheetCount} from '../sheets/openSheetCount';
import {SheetHeading} from '../sheets/SheetHeading';
import {sheetStyles} from '../sheets/sheetStyles';

interface Props extends Omit<SheetProps, 'onClosed'> {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** Looks like BottomSheet, but has no swipe gesture, which would intercept the calendar's own scrolling. */
export function CalendarSheet({
  isOpen,
  onDismiss,
  title,
  subtitle,
  footer,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const {colors} = theme;
  // Month names are drawn at 70% opacity, where onSurfaceVariant has a contrast below 4.5.
  const calendarTheme = {
    ...theme,
    colors: {...colors, onSurfaceVariant: colors.onSurface},
  };
  const {top, bottom} = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  useOpenSheetCount(isOpen);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      animationType={animationType}
      supportedOrientations={['portrait', 'landscape']}
      onShow={Keyboard.dismiss}
      onRequestClose={onDismiss}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
      />
      <View style={[styles.container, {paddingTop: top}]}>
        <View
          style={[
            sheetStyles.surface,
            styles.sheet,
            {
              paddingBottom: bottom + spacing.small,
              backgroundColor: colors.surface,
            },
          ]}>
          <SheetHeading
            title={title}
            subtitle={subtitle}
            action={{label: 'Cancel', onPress: onDismiss}}
          />
          <ThemeProvider theme={calendarTheme}>{children}</ThemeProvider>
          {footer ? (
            <View style={[sheetStyles.gutter, styles.footer]}>{footer}</View>
          ) : null}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {flexShrink: 1, paddingTop: spacing.gutter},
  footer: {paddingVertical: spacing.small},
});
