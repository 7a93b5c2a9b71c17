import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {AssetDetailScreen} from '../screens/assets/AssetDetailScreen';
import {AssetEditorScreen} from '../screens/assets/AssetEditorScreen';
import {ImageViewerScreen} from '../screens/files/viewer/ImageViewerScreen';
import {PdfViewerScreen} from '../screens/files/viewer/PdfViewerScreen';
import {AssetImportScreen} from '../screens/importExport/AssetImportScreen';
import {ImportExportScreen} from '../screens/importExport/ImportExportScreen';
import {CategoryEditorScreen} from '../screens/masterData/categories/CategoryEditorScreen';
import {CategoryListScreen} from '../screens/masterData/categories/CategoryListScreen';
import {ContractEditorScreen} from '../screens/masterData/contracts/ContractEditorScreen';
import {ContractListScreen} from '../screens/masterData/contracts/ContractListScreen';
import {SiteEditorScreen} from '../screens/masterData/sites/SiteEditorScreen';
import {SiteListScreen} from '../screens/masterData/sites/SiteListScreen';
import {TemplateEditorScreen} from '../screens/masterData/templates/TemplateEditorScreen';
import {TemplateListScreen} from '../screens/masterData/templates/TemplateListScreen';
import {MembersScreen} from '../screens/members/MembersScreen';
import {QueryEditorScreen} from '../screens/queries/QueryEditorScreen';
import {QueryResultsScreen} from '../screens/queries/QueryResultsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {PendingChangesScreen} from '../screens/syncStatus/PendingChangesScreen';
import {TicketDetailScreen} from '../screens/tickets/detail/TicketDetailScreen';
import {TicketEditorScreen} from '../screens/tickets/editor/TicketEditorScreen';
import {HomeTabs} from './HomeTabs';
import type {WorkspaceStackParams} from './routes';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<WorkspaceStackParams>();

export function WorkspaceNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
      <Stack.Screen name="TicketEditor" component={TicketEditorScreen} />
      <Stack.Screen name="QueryEditor" component={QueryEditorScreen} />
      <Stack.Screen name="QueryResults" component={QueryResultsScreen} />
      <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
      <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
      <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
      <Stack.Screen name="AssetEditor" component={AssetEditorScreen} />
      <Stack.Screen name="SiteList" component={SiteListScreen} />
      <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
      <Stack.Screen name="ContractList" component={ContractListScreen} />
      <Stack.Screen name="ContractEditor" component={ContractEditorScreen} />
      <Stack.Screen name="CategoryList" component={CategoryListScreen} />
      <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
      <Stack.Screen name="TemplateList" component={TemplateListScreen} />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="AssetImport" component={AssetImportScreen} />
    </Stack.Navigator>
  );
}
