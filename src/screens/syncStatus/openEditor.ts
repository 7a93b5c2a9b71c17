import type {EditableResource} from '../../domain/records';
import type {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';

/** `recordId` is undefined for a new record. */
export function openEditor(
  {navigate}: ReturnType<typeof useWorkspaceNavigation>,
  resource: EditableResource,
  recordId: string | undefined,
): void {
  switch (resource) {
    case 'tickets':
      return navigate('TicketEditor', {ticketId: recordId});
    case 'assets':
      return navigate('AssetEditor', {assetId: recordId});
    case 'sites':
      return navigate('SiteEditor', {siteId: recordId});
    case 'contracts':
      return navigate('ContractEditor', {contractId: recordId});
    case 'categories':
      return navigate('CategoryEditor', {categoryId: recordId});
    case 'templates':
      return navigate('TemplateEditor', {templateId: recordId});
    case 'queries':
      return navigate('QueryEditor', {queryId: recordId});
  }
}
