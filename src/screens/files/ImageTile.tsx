import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/content/Icon';
import type {Action} from '../../components/controls/Action';
import {OpacityPressable} from '../../components/controls/OpacityPressable';
import {radii, TOUCH_TARGET_SIZE} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {isUpload} from '../../domain/files';
import type {ListedFile} from '../../domain/files';
import {useFileActions} from '../../hooks/useFileActions';
import {useUploadRetry} from '../../hooks/useUploadRetry';
import {getUploadAction} from './getUploadAction';
import {Thumbnail} from './Thumbnail';
import {UploadOverlay} from './UploadOverlay';
import {useFileDetails} from './useFileDetails';
import type {FileMenuController} from './useFileMenu';

interface Props {
  file: ListedFile;
  menu: FileMenuController;
}

function useTileAction({file, menu}: Props): Action {
  const {openFile} = useFileActions();
  const {canRetry, retryUploads} = useUploadRetry();
  if (!isUpload(file) || file.state.status === 'staged') {
    return {label: `Open ${file.fileName}`, onPress: () => openFile(file)};
  }
  // Without a network the menu gives the reason, and lets the user view or save the image.
  return getUploadAction(file, menu, () =>
    canRetry ? retryUploads([file]) : menu.openMenu(file),
  );
}

export function ImageTile({file, menu}: Props): ReactElement {
  const colors = useThemeColors();
  const {label, accessibleLabel = label, onPress} = useTileAction({file, menu});
  const details = useFileDetails(file);
  const isStaged = isUpload(file) && file.state.status === 'staged';
  return (
    <View>
      <OpacityPressable
        aria-label={accessibleLabel}
        accessibilityHint={details}
        onPress={onPress}
        onLongPress={() => menu.openMenu(file)}
        style={styles.tile}>
        <Thumbnail fileId={file.id} />
        {isUpload(file) && !isStaged && <UploadOverlay upload={file} />}
      </OpacityPressable>
      {isStaged && (
        <OpacityPressable
          aria-label={`Discard ${file.fileName}`}
          onPress={() => menu.confirmDeletion(file)}
          style={styles.discardTarget}>
          <View
            style={[styles.discardBadge, {backgroundColor: colors.imageScrim}]}>
            <Icon name="close" size={16} color="onImage" />
          </View>
        </OpacityPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {aspectRatio: 1, overflow: 'hidden', borderRadius: radii.control},
  discardTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'flex-end',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 5,
  },
  discardBadge: {padding: 5, borderRadius: radii.pill},
});
