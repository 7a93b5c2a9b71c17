import {useEffect, useRef} from 'react';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {OpacityPressable} from '../../../components/controls/OpacityPressable';
import {useIsLandscapePhone} from '../../../components/layout/panes';
import {radii, spacing} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import type {ListedFile} from '../../../domain/files';
import {Thumbnail} from '../Thumbnail';

interface Props {
  images: readonly ListedFile[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const THUMBNAIL_SIZE = 52;
const BORDER_WIDTH = 2;
const GAP = 4;
const ITEM_SIZE = THUMBNAIL_SIZE + 2 * BORDER_WIDTH + GAP;

export function FilmStrip({
  images,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {width, height} = useWindowDimensions();
  const isVertical = useIsLandscapePhone();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const itemCenter = spacing.gutter + (selectedIndex + 0.5) * ITEM_SIZE;
    const offset = Math.max(0, itemCenter - (isVertical ? height : width) / 2);
    scrollRef.current?.scrollTo({
      [isVertical ? 'y' : 'x']: offset,
      animated: false,
    });
  }, [selectedIndex, isVertical, width, height]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {images.map(({id}, index) => (
        <OpacityPressable
          key={id}
          aria-label={`Show image ${index + 1}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[
            styles.item,
            index === selectedIndex
              ? {borderColor: colors.onViewer}
              : styles.unselected,
          ]}>
          <Thumbnail fileId={id} size={THUMBNAIL_SIZE} />
        </OpacityPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  item: {borderWidth: BORDER_WIDTH, borderRadius: radii.control},
  unselected: {borderColor: 'transparent', opacity: 0.7},
});
