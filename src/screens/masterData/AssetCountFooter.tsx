import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import {Typography} from '../../components/content/Typography';
import {TextLink} from '../../components/controls/TextLink';
import {spacing} from '../../config/metrics';
import type {MasterRecord} from '../../domain/masterDataSearch';
import {getRecordName} from '../../domain/records';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {formatCount} from '../../utils/plural';
import {SyncMark} from '../syncStatus/SyncMark';

interface Props {
  record: MasterRecord;
  /** The asset field that refers to `record`. */
  field: 'siteId' | 'contractId';
  assetCount: number;
}

/** The last line of a site's or a contract's card: a link to its assets. */
export function AssetCountFooter({
  record,
  field,
  assetCount,
}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const label = formatCount(assetCount, 'asset');
  return (
    <>
      <Divider bold />
      <View style={styles.row}>
        {assetCount === 0 ? (
          <Typography variant="secondary" color="onSurfaceVariant">
            No assets
          </Typography>
        ) : (
          <TextLink
            icon="laptop"
            label={label}
            accessibleLabel={`Show ${label} of ${getRecordName(record)}`}
            onPress={() =>
              navigation.popTo('Home', {
                screen: 'Assets',
                params: {[field]: record.id},
              })
            }
          />
        )}
        <SyncMark recordId={record.id} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
