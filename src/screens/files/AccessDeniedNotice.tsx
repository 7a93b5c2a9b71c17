import type {ReactElement} from 'react';

import {Notice} from '../../components/states/Notice';
import type {FileSelection} from '../../hooks/useFileSelection';

export function AccessDeniedNotice({
  selection,
}: {
  selection: FileSelection;
}): ReactElement | null {
  const {deniedSource, isImageSheet, openSettings} = selection;
  if (!deniedSource) {
    return null;
  }
  const action = {label: 'Open settings', onPress: openSettings};
  return deniedSource === 'camera' ? (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title="Camera access is off."
      message={`Allow it to take photos. You can still choose ${isImageSheet ? 'an image' : 'an image or a file'}.`}
      action={action}
    />
  ) : (
    <Notice
      tone="warning"
      icon="image-off-outline"
      title="Photo access is off."
      message="Allow it to choose images from your library."
      action={action}
    />
  );
}
