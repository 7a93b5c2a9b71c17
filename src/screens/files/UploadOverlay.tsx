import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/content/Icon';
import {spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {hasFailed, isRefused} from '../../domain/files';
import type {Upload} from '../../domain/files';
import {useUploadPercent} from '../../hooks/useUploads';
import {describeUploadState} from '../../utils/fileText';
import {TileCaption} from './TileCaption';
import {UploadProgressBar} from './UploadProgressBar';

/** Covers an image tile with the state of its upload. */
export function UploadOverlay({upload}: {upload: Upload}): ReactElement {
  const colors = useThemeColors();
  const percent = useUploadPercent(upload.id);

  if (hasFailed(upload)) {
    const needsReview = isRefused(upload);
    return (
      <View style={[styles.overlay, {backgroundColor: colors.imageErrorScrim}]}>
        <Icon
          name={needsReview ? 'alert-circle-outline' : 'refresh'}
          size={28}
          color="onImage"
        />
        <TileCaption
          text={needsReview ? 'Failed · Review' : 'Failed · Retry'}
        />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.overlay,
        styles.progress,
        {backgroundColor: colors.imageScrim},
      ]}>
      <Icon name="close" size={24} color="onImage" />
      <UploadProgressBar
        percent={percent}
        color="onImage"
        trackColor="imageTrack"
      />
      <TileCaption
        text={
          upload.state.status === 'uploading'
            ? `${percent}%`
            : describeUploadState(upload, percent)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  progress: {paddingHorizontal: spacing.row},
});
