import {useState} from 'react';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {useThemeColors} from '../../config/theme';
import {useThumbnailUri} from '../../hooks/useFileContent';

interface Props {
  fileId: string;
  /** Without a size, the thumbnail fills its parent. */
  size?: number;
}

const RADIUS = 10;

/** Decorative: the enclosing control provides the accessible name. */
export function Thumbnail({fileId, size}: Props): ReactElement {
  const colors = useThemeColors();
  const uri = useThumbnailUri(fileId);
  const [unreadableUri, setUnreadableUri] = useState<string>();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size ? {width: size, height: size} : StyleSheet.absoluteFill,
        {backgroundColor: colors.surfaceVariant},
      ]}>
      {uri && uri !== unreadableUri ? (
        <Image
          // A recycled list row must not show its previous image.
          key={fileId}
          accessibilityIgnoresInvertColors
          source={{uri}}
          resizeMethod="resize"
          fadeDuration={0}
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
  },
});
