import {useState} from 'react';
import type {ReactElement} from 'react';
import {Image} from 'react-native';
import {fitContainer, useImageResolution} from 'react-native-zoom-toolkit';
import type {Size} from 'react-native-zoom-toolkit';

import {Typography} from '../../../components/content/Typography';

interface Props {
  uri: string;
  label: string;
  bounds: Size<number>;
}

/** Takes the image's own proportions, so that a zoomed image cannot be panned off the screen. */
export function FittedImage({uri, label, bounds}: Props): ReactElement {
  const {resolution} = useImageResolution({uri});
  const [unreadableUri, setUnreadableUri] = useState<string>();
  if (uri === unreadableUri) {
    return (
      <Typography color="onViewerVariant">
        This image can’t be shown here.
      </Typography>
    );
  }
  return (
    <Image
      accessible
      accessibilityIgnoresInvertColors
      aria-label={label}
      source={{uri}}
      resizeMode="contain"
      resizeMethod="scale"
      fadeDuration={0}
      onError={() => setUnreadableUri(uri)}
      style={
        resolution
          ? fitContainer(resolution.width / resolution.height, bounds)
          : bounds
      }
    />
  );
}
