import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';

import {MAX_CONTENT_WIDTH, radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Typography} from '../content/Typography';
import {TextLink} from '../controls/TextLink';
import {useScreenInsets} from '../layout/useScreenInsets';
import {ActiveSnackbarContext} from './useSnackbar';

/** Shows the current snackbar while its screen is focused. Only its action intercepts touches. */
export function SnackbarOutlet(): ReactElement | null {
  const colors = useThemeColors();
  const snackbar = useContext(ActiveSnackbarContext);
  const isFocused = useIsFocused();
  const {bottomOffset} = useScreenInsets();
  if (!snackbar || !isFocused) {
    return null;
  }

  const {message, action, dismiss} = snackbar;
  return (
    <KeyboardStickyView
      offset={{opened: bottomOffset}}
      pointerEvents="box-none"
      style={styles.container}>
      <View style={[styles.snackbar, {backgroundColor: colors.onSurface}]}>
        <View style={styles.message}>
          <Typography role="status" color="surface">
            {message}
          </Typography>
        </View>
        {action && (
          <TextLink
            {...action}
            color="inversePrimary"
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.row,
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.card,
    borderRadius: radii.control,
    pointerEvents: 'box-none',
  },
  message: {flex: 1, pointerEvents: 'none'},
});
