import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '../../components/content/Logo';
import {Typography} from '../../components/content/Typography';
import {useIsLandscapePhone} from '../../components/layout/panes';
import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';

const WINDOW_HEIGHT_FRACTION = 0.555;
const CARD_OVERLAP = 44;

/** The blue area with the logo. The next sibling overlaps its lower edge. */
export function BrandHeader(): ReactElement {
  const colors = useThemeColors();
  const {height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <View
      style={[
        styles.header,
        isLandscapePhone
          ? styles.row
          : {minHeight: height * WINDOW_HEIGHT_FRACTION},
        {
          backgroundColor: colors.header,
          paddingTop: top + spacing.gutter,
        },
      ]}>
      <Logo size={isLandscapePhone ? 72 : undefined} />
      <View style={!isLandscapePhone && styles.centeredText}>
        <Typography
          role="heading"
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={1.5}>
          Deskrover
        </Typography>
        <Typography color="onHeaderVariant" style={styles.tagline}>
          Your helpdesk, wherever the work is.
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: -CARD_OVERLAP,
    paddingHorizontal: spacing.gutter,
    paddingBottom: CARD_OVERLAP + spacing.gutter,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  row: {flexDirection: 'row', gap: spacing.row},
  centeredText: {alignItems: 'center', gap: 6},
  tagline: {textAlign: 'center'},
});
