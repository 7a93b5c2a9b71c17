import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import {useMembers} from '../../hooks/useMembers';
import {useRecords} from '../../hooks/useRecords';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {MasterDataTile} from './MasterDataTile';

export function MasterDataGrid(): ReactElement {
  const {navigate} = useWorkspaceNavigation();
  const sites = useRecords('sites');
  const contracts = useRecords('contracts');
  const categories = useRecords('categories');
  const templates = useRecords('templates');
  const members = useMembers();
  return (
    <View style={styles.grid}>
      <MasterDataTile
        icon="office-building-outline"
        title="Sites"
        detail={sites.length}
        onPress={() => navigate('SiteList')}
      />
      <MasterDataTile
        icon="file-sign"
        title="Contracts"
        detail={contracts.length}
        onPress={() => navigate('ContractList')}
      />
      <MasterDataTile
        icon="tag-outline"
        title="Categories"
        detail={categories.length}
        onPress={() => navigate('CategoryList')}
      />
      <MasterDataTile
        icon="file-document-multiple-outline"
        title="Templates"
        detail={templates.length}
        onPress={() => navigate('TemplateList')}
      />
      <MasterDataTile
        icon="account-group-outline"
        title="Members"
        detail={members.length}
        onPress={() => navigate('Members')}
      />
      <MasterDataTile
        icon="swap-vertical"
        title="Import"
        detail="and export"
        onPress={() => navigate('ImportExport')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
});
