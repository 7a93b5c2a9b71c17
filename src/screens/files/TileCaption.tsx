import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Typography} from '../../components/content/Typography';
import type {ColorToken} from '../../config/colors';

interface Props {
  text: string;
  color?: ColorToken;
}

/** The text of a square tile, which cannot grow with the font size. */
export function TileCaption({text, color = 'onImage'}: Props): ReactElement {
  return (
    <Typography
      variant="pill"
      color={color}
      maxFontSizeMultiplier={1.3}
      style={styles.caption}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({caption: {textAlign: 'center'}});
