import type {ReactElement} from 'react';

import type {SavedQuery} from '../../api/types';
import {ActionMenu} from '../../components/sheets/ActionMenu';
import type {SheetProps} from '../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../components/sheets/useSheet';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {useDeleteFlow} from '../records/useDeleteFlow';
import {RenameQuerySheet} from './RenameQuerySheet';

interface Props extends SheetProps {
  query: SavedQuery;
}

export function QueryMenu({query, ...sheetProps}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const renameSheet = useSheet();
  const deletion = useDeleteFlow({resource: 'queries', record: query});
  return (
    <>
      <ActionMenu
        {...sheetProps}
        title={query.name}
        items={[
          {
            icon: 'tune-variant',
            label: 'Edit filters',
            onPress: () =>
              navigation.navigate('QueryEditor', {queryId: query.id}),
          },
          {icon: 'pencil-outline', label: 'Rename', onPress: renameSheet.open},
          deletion.menuItem,
        ]}
      />
      <RenameQuerySheet key={query.id} {...renameSheet.props} query={query} />
      <ConfirmPrompt
        {...deletion.promptProps}
        message="Its tickets are not affected."
      />
    </>
  );
}
