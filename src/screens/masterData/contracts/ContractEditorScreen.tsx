import type {ReactElement} from 'react';

import {
  contractFormSchema,
  getContractFormValues,
} from '../../../domain/masterDataForms';
import {useRecordEditor} from '../../../hooks/useRecordEditor';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {EditorScaffold} from '../../records/EditorScaffold';
import {useEditorExit} from '../../records/useEditorExit';
import {ContractFields} from './ContractFields';
import {useContractDefaults} from './useContractDefaults';

export function ContractEditorScreen({
  route,
}: WorkspaceScreenProps<'ContractEditor'>): ReactElement {
  const defaults = useContractDefaults();
  const editor = useRecordEditor({
    resource: 'contracts',
    recordId: route.params?.contractId,
    schema: contractFormSchema,
    getValues: contract => getContractFormValues(contract, defaults),
    onSaved: useEditorExit('Contract saved'),
  });
  return (
    <EditorScaffold editor={editor} noun="contract">
      <ContractFields />
    </EditorScaffold>
  );
}
