import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {AssetListScreen} from '../screens/assets/AssetListScreen';
import {QueryListScreen} from '../screens/queries/QueryListScreen';
import {MoreScreen} from '../screens/settings/MoreScreen';
import {TicketListScreen} from '../screens/tickets/list/TicketListScreen';
import type {HomeTabParams} from './routes';
import {useTabOptions} from './useTabOptions';

const Tab = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactElement {
  const getTabOptions = useTabOptions();
  return (
    <Tab.Navigator screenOptions={getTabOptions}>
      <Tab.Screen name="Tickets" component={TicketListScreen} />
      <Tab.Screen name="Queries" component={QueryListScreen} />
      <Tab.Screen name="Assets" component={AssetListScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
