import {useRef} from 'react';
import type {ReactElement} from 'react';
import type {TextInput} from 'react-native';

import {useDoubleTapGuard} from '../../components/controls/useDoubleTapGuard';
import {FieldGroup} from '../../components/forms/FieldGroup';
import {FieldRow} from '../../components/forms/FieldRow';
import {useSnackbar} from '../../components/states/useSnackbar';
import {getNextDeviceValues} from '../../domain/assetForm';
import type {WorkspaceScreenProps} from '../../navigation/routes';
import {ContractPicker} from '../pickers/ContractPicker';
import {SitePicker} from '../pickers/SitePicker';
import {EditorScaffold} from '../records/EditorScaffold';
import {DeviceFields} from './editor/DeviceFields';
import {PurchaseFields} from './editor/PurchaseFields';
import {useAssetEditor} from './editor/useAssetEditor';

export function AssetEditorScreen({
  route,
}: WorkspaceScreenProps<'AssetEditor'>): ReactElement {
  const editor = useAssetEditor(route.params?.assetId);
  const showSnackbar = useSnackbar();
  const inventoryNoRef = useRef<TextInput>(null);
  const {recordTap, runUnlessDoubleTap} = useDoubleTapGuard();

  async function saveAndAddAnother(): Promise<void> {
    recordTap();
    const {values} = editor.formik;
    if (await editor.saveAndAddAnother(getNextDeviceValues(values))) {
      showSnackbar(`${values.inventoryNo.trim()} saved`);
      inventoryNoRef.current?.focus();
    }
  }

  return (
    <EditorScaffold
      editor={editor}
      noun="asset"
      layout="scroll"
      secondaryAction={
        editor.isNew
          ? {
              label: 'Save and add another',
              onPress: () => runUnlessDoubleTap(() => void saveAndAddAnother()),
            }
          : undefined
      }>
      <DeviceFields inventoryNoRef={inventoryNoRef} />
      <FieldGroup icon="office-building-outline" title="Site and contract">
        <FieldRow>
          <SitePicker name="siteId" canCreate />
          <ContractPicker name="contractId" emptyLabel="None" canCreate />
        </FieldRow>
      </FieldGroup>
      <PurchaseFields />
    </EditorScaffold>
  );
}
