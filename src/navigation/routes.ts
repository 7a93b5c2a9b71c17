import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Category} from '../api/types';
import type {FileParent} from '../domain/files';
import type {TicketFilter} from '../domain/ticketFilter';
import type {SelectedFile} from '../platform/PlatformServices';

type FileParams = FileParent & {fileId: string};
type QueryParams = {queryId?: string; filter?: TicketFilter};

export type HomeTabParams = {
  /** `ticketId` selects the ticket of the detail pane. */
  Tickets: {ticketId?: string} | undefined;
  Queries: undefined;
  /** `assetId` selects the asset of the detail pane. The others replace the filter. */
  Assets: {assetId?: string; siteId?: string; contractId?: string} | undefined;
  More: undefined;
};

export type WorkspaceStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  TicketDetail: {ticketId: string};
  TicketEditor: {ticketId?: string; assetId?: string} | undefined;
  ImageViewer: FileParams;
  PdfViewer: FileParams;
  QueryEditor: QueryParams | undefined;
  QueryResults: QueryParams;
  AssetDetail: {assetId: string};
  AssetEditor: {assetId?: string} | undefined;
  SiteList: undefined;
  SiteEditor: {siteId?: string} | undefined;
  ContractList: undefined;
  ContractEditor: {contractId?: string} | undefined;
  CategoryList: undefined;
  CategoryEditor: {categoryId?: string; kind?: Category['kind']} | undefined;
  TemplateList: undefined;
  TemplateEditor: {templateId?: string} | undefined;
  Members: undefined;
  ImportExport: undefined;
  AssetImport: {file: SelectedFile};
  PendingChanges: undefined;
  Settings: undefined;
};

export type WorkspaceScreenProps<Name extends keyof WorkspaceStackParams> =
  NativeStackScreenProps<WorkspaceStackParams, Name>;

export type HomeTabProps<Name extends keyof HomeTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<HomeTabParams, Name>,
    WorkspaceScreenProps<'Home'>
  >;
