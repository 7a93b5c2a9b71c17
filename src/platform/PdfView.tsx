import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

import type {PdfViewProps} from './PlatformServices';

export function PdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{uri}}
      style={styles.pdf}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={error =>
        onError(
          String(error).includes('Password required')
            ? 'passwordProtected'
            : 'unreadable',
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
