import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Typography} from '../../../components/content/Typography';
import {IconAction} from '../../../components/controls/IconAction';
import {useIsLandscapePhone} from '../../../components/layout/panes';
import {useGoBack} from '../../../components/layout/useGoBack';
import {useScreenInsets} from '../../../components/layout/useScreenInsets';
import {SnackbarOutlet} from '../../../components/states/SnackbarOutlet';
import {spacing} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import type {ListedFile} from '../../../domain/files';
import {ViewerActions} from './ViewerActions';
import {ViewerCaption} from './ViewerCaption';

interface Props {
  title: string;
  /** Absent when the file has been deleted. */
  file?: ListedFile;
  closesAfterDeletion?: boolean;
  /** Below the caption, or beside `children` on a phone in landscape. */
  filmStrip?: ReactNode;
  children: ReactNode;
}

export function ViewerFrame({
  title,
  file,
  closesAfterDeletion,
  filmStrip,
  children,
}: Props): ReactElement {
  const colors = useThemeColors();
  const insets = useScreenInsets();
  const goBack = useGoBack();
  const isLandscapePhone = useIsLandscapePhone();
  const caption = file && <ViewerCaption file={file} />;
  return (
    <View
      style={[
        styles.fill,
        insets.sidePadding,
        {
          backgroundColor: colors.viewer,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View style={styles.header}>
        <IconAction
          icon="close"
          label="Close viewer"
          color="onViewer"
          onPress={goBack}
        />
        <Typography
          role="heading"
          aria-live="polite"
          variant="bodyBold"
          color="onViewer"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </Typography>
        {isLandscapePhone && (
          <View style={styles.headerCaption}>{caption}</View>
        )}
        {file && (
          <ViewerActions
            file={file}
            onDeletionStart={closesAfterDeletion ? goBack : undefined}
          />
        )}
      </View>
      <View style={[styles.fill, isLandscapePhone && styles.row]}>
        <View style={styles.fill}>
          {children}
          <View style={styles.snackbar}>
            <SnackbarOutlet />
          </View>
        </View>
        {!isLandscapePhone && caption}
        {filmStrip}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
  row: {flexDirection: 'row'},
  headerCaption: {flex: 4},
  title: {flex: 1, marginHorizontal: spacing.small},
  snackbar: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
