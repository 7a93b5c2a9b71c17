import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../components/content/Icon';
import type {IconName} from '../components/content/Icon';
import {Typography} from '../components/content/Typography';
import {useIsLandscapePhone} from '../components/layout/panes';
import {useThemeColors} from '../config/theme';
import {fontFaces, textStyles} from '../config/typography';
import type {HomeTabParams} from './routes';

const HEIGHT_WITHOUT_LABEL = 40;
const MAX_LABEL_FONT_SCALE = 1.5;

const TAB_ICONS: Record<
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

/** The tab bar is at the bottom, or at the left edge on a phone in landscape. */
function useTabBarLayout(): BottomTabNavigationOptions {
  const colors = useThemeColors();
  const isLandscapePhone = useIsLandscapePhone();
  const {top, bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const labelHeight =
    textStyles.pill.lineHeight * Math.min(fontScale, MAX_LABEL_FONT_SCALE);

  if (isLandscapePhone) {
    return {
      tabBarPosition: 'left',
      tabBarVariant: 'material',
      tabBarActiveBackgroundColor: colors.primaryContainer,
      // The border continues the header behind the status bar, whose icons are white.
      tabBarStyle: {
        paddingTop: 0,
        borderTopWidth: top,
        borderTopColor: colors.header,
      },
      tabBarItemStyle: {marginVertical: 'auto'},
    };
  }
  return {
    tabBarStyle: {
      height: HEIGHT_WITHOUT_LABEL + labelHeight + bottom,
      elevation: 0,
    },
  };
}

export function useTabOptions(): GetTabOptions {
  const tabBarLayout = useTabBarLayout();
  return ({route}) => ({
    ...tabBarLayout,
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarLabelPosition: 'below-icon',
    tabBarIcon: ({focused}) => (
      <Icon
        name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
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
