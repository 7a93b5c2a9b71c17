import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Typography} from '../../../components/content/Typography';
import {spacing} from '../../../config/metrics';
import {hasFailed, isUpload} from '../../../domain/files';
import type {ListedFile} from '../../../domain/files';
import {useFileDetails} from '../useFileDetails';

export function ViewerCaption({file}: {file: ListedFile}): ReactElement {
  const details = useFileDetails(file);
  return (
    <View style={styles.caption}>
      <Typography
        variant="secondaryBold"
        color="onViewer"
        numberOfLines={2}
        style={styles.text}>
        {file.fileName}
      </Typography>
      <Typography
        variant="secondary"
        color="onViewerVariant"
        style={styles.text}>
        {isUpload(file) && hasFailed(file)
          ? `Not uploaded · ${details}`
          : details}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
  },
  text: {textAlign: 'center'},
});
