import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {SavedQuery} from '../../api/types';
import {Card} from '../../components/content/Card';
import {IconCircle} from '../../components/content/IconCircle';
import {RowContent} from '../../components/content/RowContent';
import {IconAction} from '../../components/controls/IconAction';
import {spacing} from '../../config/metrics';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {SyncMark} from '../syncStatus/SyncMark';
import {FilterPills} from './FilterPills';

interface Props {
  query: SavedQuery;
  onOpenMenu: () => void;
}

export function QueryCard({query, onOpenMenu}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  return (
    <View>
      <Card
        onPress={() =>
          navigation.navigate('QueryResults', {queryId: query.id})
        }>
        <View style={styles.heading}>
          <RowContent
            leading={<IconCircle icon="text-box-search-outline" />}
            title={query.name}>
            <SyncMark recordId={query.id} />
          </RowContent>
        </View>
        <FilterPills filter={query} />
      </Card>
      {/* A screen reader cannot reach a button inside the pressable card. */}
      <View style={styles.menuButton}>
        <IconAction
          icon="dots-vertical"
          label={`Actions for ${query.name}`}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingEnd: 2 * spacing.gutter},
  menuButton: {position: 'absolute', top: 9, end: 3},
});
