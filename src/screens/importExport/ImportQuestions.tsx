import type {ReactElement} from 'react';

import type {Schemas} from '../../api/types';
import {createOptions} from '../../components/controls/Option';
import {FieldGroup} from '../../components/forms/FieldGroup';
import {FormSegmentedField} from '../../components/forms/FormSegmentedField';
import type {ImportResult} from '../../domain/assetImport';
import {formatCount} from '../../utils/plural';
import {SitePicker} from '../pickers/SitePicker';

const DATE_ORDER_OPTIONS = createOptions<Schemas['DateOrder']>({
  day_first: 'Day first',
  month_first: 'Month first',
});

/** Asks for what the file leaves open. An answered question stays, so that the answer can be changed. */
export function ImportQuestions({
  preview,
}: {
  preview: ImportResult;
}): ReactElement | null {
  const {ambiguousDate, missingSiteCount} = preview;
  if (ambiguousDate === null && missingSiteCount === 0) {
    return null;
  }
  return (
    <FieldGroup icon="help-circle-outline" title="Questions about this file">
      {ambiguousDate !== null && (
        <FormSegmentedField
          name="dateOrder"
          label={`How are dates like ${ambiguousDate} written?`}
          options={DATE_ORDER_OPTIONS}
        />
      )}
      {missingSiteCount > 0 && (
        <SitePicker
          canCreate
          name="defaultSiteId"
          label={`Site for ${formatCount(missingSiteCount, 'row')} without one`}
        />
      )}
    </FieldGroup>
  );
}
