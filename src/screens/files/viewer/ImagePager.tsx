import {useState} from 'react';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gallery} from 'react-native-zoom-toolkit';
import type {GalleryRefType} from 'react-native-zoom-toolkit';

import {spacing} from '../../../config/metrics';
import type {ListedFile} from '../../../domain/files';
import {GalleryPage} from './GalleryPage';

interface Props {
  images: ListedFile[];
  index: number;
  onIndexChange: (index: number) => void;
  galleryRef: Ref<GalleryRefType>;
}

export function ImagePager({
  images,
  index,
  onIndexChange,
  galleryRef,
}: Props): ReactElement {
  const window = useWindowDimensions();
  const [bounds, setBounds] = useState({
    width: window.width,
    height: window.height,
  });
  return (
    <View
      style={styles.pager}
      onLayout={({nativeEvent: {layout}}) =>
        setBounds({width: layout.width, height: layout.height})
      }>
      <Gallery
        // The gallery keeps its own index, which is wrong after an image was added or removed.
        key={images.map(({id}) => id).join()}
        ref={galleryRef}
        data={images}
        initialIndex={index}
        windowSize={3}
        gap={spacing.gutter}
        keyExtractor={({id}) => id}
        renderItem={file => <GalleryPage file={file} bounds={bounds} />}
        onIndexChange={onIndexChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({pager: {flex: 1, overflow: 'hidden'}});
