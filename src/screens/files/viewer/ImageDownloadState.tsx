import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Notice} from '../../../components/states/Notice';
import {MAX_CONTENT_WIDTH, spacing} from '../../../config/metrics';
import type {ListedFile} from '../../../domain/files';
import {useFileContent} from '../../../hooks/useFileContent';
import {describeError} from '../../../utils/errorText';
import {ViewerSpinner} from './ViewerSpinner';

/** Lies over the gallery, whose gesture layer would intercept a button inside a page. */
export function ImageDownloadState({
  file,
}: {
  file: ListedFile;
}): ReactElement | null {
  const {uri, error, retry} = useFileContent(file);
  if (uri) {
    return null;
  }
  if (!error) {
    return <ViewerSpinner />;
  }
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="The full image is not on this device."
        message={describeError(error)}
        action={{label: 'Retry', onPress: retry}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.gutter,
  },
});
