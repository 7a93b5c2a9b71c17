import {useFormikContext} from 'formik';
import {useState} from 'react';
import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {SingleChoiceList} from '../../components/controls/SingleChoiceList';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {applyMapping} from '../../domain/assetImport';
import type {
  ColumnMapping,
  ImportChoices,
  ImportResult,
} from '../../domain/assetImport';
import {IMPORT_FIELD_LABELS} from '../../utils/importText';
import {ColumnMappingRow} from './ColumnMappingRow';

export function ColumnMappings({
  preview,
}: {
  preview: ImportResult;
}): ReactElement {
  const {setValues} = useFormikContext<ImportChoices>();
  const sheet = useSheet();
  const [editedMapping, setEditedMapping] = useState<ColumnMapping>({
    field: 'inventoryNo',
    column: null,
  });

  function editMapping(mapping: ColumnMapping): void {
    setEditedMapping(mapping);
    sheet.open();
  }

  function selectColumn(column: string | null): void {
    void setValues(choices =>
      applyMapping(choices, {...editedMapping, column}),
    );
    sheet.close();
  }

  return (
    <>
      <SectionLabel title={`Columns, from line ${preview.headerLine}`} />
      <RowGroup>
        {preview.columnMappings.map(mapping => (
          <ColumnMappingRow
            key={mapping.field}
            field={mapping.field}
            column={preview.columns.find(({name}) => name === mapping.column)}
            onPress={() => editMapping(mapping)}
          />
        ))}
      </RowGroup>
      <BottomSheet
        {...sheet.props}
        title={IMPORT_FIELD_LABELS[editedMapping.field]}
        subtitle="Choose the column that fills this field."
        action={{label: 'Cancel', onPress: sheet.close}}
        isScrollable={false}>
        <SingleChoiceList
          options={preview.columns.map(({name, sampleValue}) => ({
            value: name,
            label: name,
            description: sampleValue || 'Empty',
          }))}
          value={editedMapping.column}
          onChange={selectColumn}
          emptyLabel="Not imported"
        />
      </BottomSheet>
    </>
  );
}
