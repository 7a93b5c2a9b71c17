import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Card} from '../../components/content/Card';
import type {IconName} from '../../components/content/Icon';
import {IconCircle} from '../../components/content/IconCircle';
import {Typography} from '../../components/content/Typography';
import {spacing} from '../../config/metrics';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface Props {
  icon: IconName;
  title: string;
  detail: string | number;
  onPress: () => void;
}

export function MasterDataTile({
  icon,
  title,
  detail,
  onPress,
}: Props): ReactElement {
  const {fontScale} = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  return (
    <Card
      label={`${title} ${detail}`}
      onPress={onPress}
      style={[styles.tile, {flexBasis}]}>
      <IconCircle icon={icon} size={44} />
      <View style={styles.text}>
        <Typography variant="secondaryBold" maxFontSizeMultiplier={1.8}>
          {title}
        </Typography>
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.8}>
          {detail}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 4,
  },
  text: {alignItems: 'center'},
});
