import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/content/Card';
import {Typography} from '../../components/content/Typography';
import {Notice} from '../../components/states/Notice';
import {useImportFileSelection} from '../../hooks/useImportFile';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {UNUSABLE_FILE_TEXTS} from '../../utils/importText';
import {ChooseFileTile} from './ChooseFileTile';

export function ImportCard(): ReactElement {
  const navigation = useWorkspaceNavigation();
  const {selectFile, refusedFile} = useImportFileSelection(file =>
    navigation.navigate('AssetImport', {file}),
  );
  return (
    <Card>
      <View>
        <Typography variant="cardTitle">Bring your inventory in</Typography>
        <Typography color="onSurfaceVariant">
          Use an export from your endpoint management or a spreadsheet. You see
          a preview before anything is saved.
        </Typography>
      </View>
      <ChooseFileTile onPress={selectFile} />
      {refusedFile && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={`${refusedFile.fileName} can’t be imported.`}
          message={UNUSABLE_FILE_TEXTS[refusedFile.status]}
        />
      )}
      <Typography variant="secondary" color="onSurfaceVariant">
        Rows are matched by inventory number, so importing a file twice creates
        no duplicates.
      </Typography>
    </Card>
  );
}
