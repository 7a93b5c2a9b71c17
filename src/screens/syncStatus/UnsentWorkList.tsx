import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {useDrafts} from '../../hooks/useDrafts';
import {usePendingChanges} from '../../hooks/usePendingChanges';
import {useUploads} from '../../hooks/useUploads';
import {UnsentFileRow} from '../files/UnsentFileRow';
import {getEnteredFields} from './mutationText';
import {UnsentChangeCard} from './UnsentChangeCard';

export function UnsentWorkList(): ReactElement {
  const uploads = useUploads(() => true);
  const entries = usePendingChanges();
  const drafts = useDrafts();
  return (
    <>
      {uploads.length > 0 && (
        <>
          <SectionLabel title="Files" />
          <RowGroup>
            {uploads.map(upload => (
              <UnsentFileRow key={upload.id} upload={upload} />
            ))}
          </RowGroup>
        </>
      )}
      {entries.length > 0 && <SectionLabel title="Changes" />}
      {entries.map(({mutation}) => (
        <UnsentChangeCard
          key={mutation.id}
          change={mutation}
          values={getEnteredFields(mutation)}
        />
      ))}
      {drafts.length > 0 && <SectionLabel title="Drafts" />}
      {drafts.map(draft => (
        <UnsentChangeCard key={draft.id} change={draft} values={draft.values} />
      ))}
    </>
  );
}
