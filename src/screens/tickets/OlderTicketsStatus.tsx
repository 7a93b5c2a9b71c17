import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {ActionButton} from '../../components/controls/ActionButton';
import {Notice} from '../../components/states/Notice';
import {spacing} from '../../config/metrics';
import type {Paging} from '../../hooks/queries/useClosedTickets';

export function OlderTicketsStatus({status, loadMore}: Paging): ReactElement {
  return (
    <View style={styles.container}>
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading older closed tickets" />
      )}
      {status === 'partial' && (
        <ActionButton
          variant="tonal"
          label="Show older closed tickets"
          onPress={loadMore}
        />
      )}
      {status === 'offline' && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message="Older closed tickets need a connection."
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message="Older closed tickets could not be loaded."
          action={{label: 'Retry', onPress: loadMore}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingTop: spacing.cardGap}});
