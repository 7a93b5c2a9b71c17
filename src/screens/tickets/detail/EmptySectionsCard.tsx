import type {ReactElement} from 'react';

import {HeadingRow} from '../../../components/content/HeadingRow';
import {RowGroup} from '../../../components/content/RowGroup';

interface Props {
  onAddAttachment?: () => void;
  onAddCost?: () => void;
}

/** One compact row for each section whose handler is given, in place of an empty card. */
export function EmptySectionsCard({
  onAddAttachment,
  onAddCost,
}: Props): ReactElement | null {
  if (!onAddAttachment && !onAddCost) {
    return null;
  }
  return (
    <RowGroup>
      {onAddAttachment && (
        <HeadingRow
          variant="cardTitle"
          title="Attachments"
          action={{
            label: 'Add',
            accessibleLabel: 'Add attachment',
            onPress: onAddAttachment,
          }}
        />
      )}
      {onAddCost && (
        <HeadingRow
          variant="cardTitle"
          title="Costs"
          action={{
            label: 'Add',
            accessibleLabel: 'Add cost',
            onPress: onAddCost,
          }}
        />
      )}
    </RowGroup>
  );
}
