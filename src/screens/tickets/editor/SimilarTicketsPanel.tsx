import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {HeadingRow} from '../../../components/content/HeadingRow';
import {RowGroup} from '../../../components/content/RowGroup';
import {TextLink} from '../../../components/controls/TextLink';
import {radii, spacing} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import {findSimilarTickets} from '../../../domain/similarTickets';
import type {SimilarTickets} from '../../../domain/similarTickets';
import {EMPTY_TICKET_FILTER} from '../../../domain/ticketFilter';
import {useRecords} from '../../../hooks/useRecords';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {formatCount} from '../../../utils/plural';
import {CompactTicketRow} from '../CompactTicketRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

interface Props {
  title: string;
  excludedTicketId: string;
  onHide: () => void;
}

function describeMatches({tickets, keyword}: SimilarTickets): string {
  if (keyword === undefined) {
    return 'Type a title to compare';
  }
  return tickets.length === 0
    ? 'No similar tickets'
    : formatCount(tickets.length, 'similar ticket');
}

export function SimilarTicketsPanel({
  title,
  excludedTicketId,
  onHide,
}: Props): ReactElement {
  const colors = useThemeColors();
  const navigation = useWorkspaceNavigation();
  const cachedTickets = useRecords('tickets');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const matches = useMemo(
    () =>
      findSimilarTickets(
        cachedTickets.filter(({id}) => id !== excludedTicketId),
        title,
      ),
    [cachedTickets, excludedTicketId, title],
  );
  const {tickets, keyword} = matches;

  return (
    <View style={[styles.panel, {backgroundColor: colors.primaryContainer}]}>
      <HeadingRow
        variant="secondaryBold"
        color="primary"
        title={describeMatches(matches)}
        action={{
          label: 'Hide',
          accessibleLabel: 'Hide similar tickets',
          onPress: onHide,
        }}
      />
      {tickets.length > 0 && (
        <RowGroup>
          {tickets.slice(0, rowCount).map(ticket => (
            <CompactTicketRow
              key={ticket.id}
              ticket={ticket}
              onPress={() =>
                navigation.navigate('TicketDetail', {ticketId: ticket.id})
              }
            />
          ))}
          {tickets.length > rowCount && (
            <TextLink
              icon="chevron-down"
              label="Show more"
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
      {keyword !== undefined && (
        <TextLink
          icon="magnify"
          label={`Search all tickets for “${keyword}”`}
          onPress={() =>
            navigation.navigate('QueryResults', {
              filter: {...EMPTY_TICKET_FILTER, text: keyword},
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.cardGap, padding: spacing.row, borderRadius: radii.card},
});
