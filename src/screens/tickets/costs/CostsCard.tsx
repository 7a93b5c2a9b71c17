import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import type {CostLine} from '../../../api/types';
import {Card} from '../../../components/content/Card';
import {Typography} from '../../../components/content/Typography';
import {useSheet} from '../../../components/sheets/useSheet';
import type {LocalTicket} from '../../../domain/records';
import {formatMoney} from '../../../utils/money';
import {CostMenu} from './CostMenu';
import {CostRow} from './CostRow';

interface Props {
  ticket: LocalTicket;
  onAdd: () => void;
}

/** Renders nothing for a ticket without cost lines. */
export function CostsCard({ticket, onAdd}: Props): ReactElement | null {
  const menu = useSheet();
  const [selectedCost, setSelectedCost] = useState<CostLine>();
  const {costs, costTotal, currency} = ticket;
  const isReadOnly = ticket.status === 'closed';
  const addAction = {label: 'Add', accessibleLabel: 'Add cost', onPress: onAdd};

  function openMenu(cost: CostLine): void {
    setSelectedCost(cost);
    menu.open();
  }

  if (currency === null) {
    return null;
  }
  return (
    <Card title="Costs" action={isReadOnly ? undefined : addAction}>
      {costs.map(cost => (
        <CostRow
          key={cost.id}
          cost={cost}
          ticketCurrency={currency}
          onPress={isReadOnly ? undefined : () => openMenu(cost)}
        />
      ))}
      <Divider bold />
      <View accessible style={styles.total}>
        <Typography color="onSurfaceVariant">Total</Typography>
        <Typography variant="cardTitle">
          {formatMoney(costTotal, currency)}
        </Typography>
      </View>
      {selectedCost && <CostMenu {...menu.props} cost={selectedCost} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
