import type {ReactElement, ReactNode} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import type {Action} from '../../components/controls/Action';
import {hasFailed} from '../../domain/files';
import type {Upload} from '../../domain/files';
import {useUploadRetry} from '../../hooks/useUploadRetry';
import {useUploads} from '../../hooks/useUploads';
import {FileSheets} from './FileSheets';
import {PendingUploadRow} from './PendingUploadRow';
import {useFileMenu} from './useFileMenu';

/** The uploads on the Pending changes screen. */
export function UploadSections(): ReactElement {
  const menu = useFileMenu();
  const {retryUploads} = useUploadRetry();
  const uploads = useUploads(({state}) => state.status !== 'staged');
  const failedUploads = uploads.filter(hasFailed);

  function renderSection(
    title: string,
    sectionUploads: Upload[],
    action?: Action,
  ): ReactNode {
    return (
      sectionUploads.length > 0 && (
        <>
          <SectionLabel title={title} action={action} />
          <RowGroup>
            {sectionUploads.map(upload => (
              <PendingUploadRow key={upload.id} upload={upload} menu={menu} />
            ))}
          </RowGroup>
        </>
      )
    );
  }

  return (
    <>
      {renderSection('Failed uploads', failedUploads, {
        label: 'Retry all',
        onPress: () => retryUploads(failedUploads),
      })}
      {renderSection(
        'Uploading',
        uploads.filter(upload => !hasFailed(upload)),
      )}
      <FileSheets menu={menu} />
    </>
  );
}
