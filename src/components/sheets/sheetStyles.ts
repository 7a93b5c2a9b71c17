import {StyleSheet} from 'react-native';

import {MAX_CONTENT_WIDTH, radii, spacing} from '../../config/metrics';

export const sheetStyles = StyleSheet.create({
  surface: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  gutter: {paddingHorizontal: spacing.gutter},
});
