import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, type IconName} from '../components/content/Icon';
import {Typography} from '../components/content/Typography';
import {fontFaces, textStyles} from '../config/typography';
import type {HomeTabParams} from './routes';

const HEIGHT_WITHOUT_LABEL = 40;
const MAX_LABEL_FONT_SCALE = 1.5;

const tabIcons: Record<
  keyof HomeTabParams,
  {focused: IconName; unfocused: IconName}
> = {
  Tickets: {
    focused: 'ticket-confirmation',
    unfocused: 'ticket-confirmation-outline',
  },
  Queries: {focused: 'text-box-search', unfocused: 'text-box-search-outline'},
  Assets: {focused: 'laptop', unfocused: 'laptop'},
  More: {focused: 'view-grid', unfocused: 'view-grid-outline'},
};

type GetTabOptions = (tab: {
  route: {name: keyof HomeTabParams};
}) => BottomTabNavigationOptions;

export function useTabOptions(): GetTabOptions {
  const {bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const labelHeight =
    textStyles.pill.lineHeight * Math.min(fontScale, MAX_LABEL_FONT_SCALE);

  return ({route}) => ({
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: {
      height: HEIGHT_WITHOUT_LABEL + labelHeight + bottom,
      elevation: 0,
    },
    tabBarIcon: ({focused}) => (
      <Icon
        name={tabIcons[route.name][focused ? 'focused' : 'unfocused']}
        size={24}
        color={focused ? 'primary' : 'onSurfaceVariant'}
      />
    ),
    tabBarLabel: ({focused}) => (
      <Typography
        variant="pill"
        color={focused ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={focused ? fontFaces.extraBold : fontFaces.semiBold}>
        {route.name}
      </Typography>
    ),
  });
}
