import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {OpacityPressable} from '../../../components/controls/OpacityPressable';
import {TextLink} from '../../../components/controls/TextLink';
import {spacing} from '../../../config/metrics';
import {useFileActions} from '../../../hooks/useFileActions';
import {Thumbnail} from '../../files/Thumbnail';
import type {ActivityEntry} from './describeActivity';
import {QuotedText} from './QuotedText';

const THUMBNAIL_SIZE = 52;

/** The files or the long texts below an activity's sentence. */
export function ActivityDetails({entry}: {entry: ActivityEntry}): ReactNode {
  const {openFile} = useFileActions();

  if (entry.type === 'images') {
    return (
      <View style={styles.images}>
        {entry.files.map(file => (
          <OpacityPressable
            key={file.id}
            aria-label={`View ${file.fileName}`}
            onPress={() => openFile(file)}>
            <Thumbnail fileId={file.id} size={THUMBNAIL_SIZE} />
          </OpacityPressable>
        ))}
      </View>
    );
  }
  if (entry.type === 'attachment') {
    const {file} = entry;
    return (
      <TextLink
        label={file.fileName}
        accessibleLabel={`View ${file.fileName}`}
        onPress={() => openFile(file)}
      />
    );
  }
  if (entry.type !== 'event') {
    return null;
  }
  const {type, field, oldValue, newValue} = entry.event;
  if (field === 'description') {
    return (
      <>
        <QuotedText label="Before" text={oldValue} />
        <QuotedText label="After" text={newValue} />
      </>
    );
  }
  return type === 'closed' && <QuotedText text={newValue} />;
}

const styles = StyleSheet.create({
  images: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingTop: 4,
  },
});
