import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../stylesheets/ThemeContext';
import {fonts} from '../stylesheets/tokens';
import {CalendarScreen} from './calendar';
import {GalleryScreen} from './gallery';
import type {IconComponent} from './generic/icons';
import {JournalScreen} from './journal';
import {MapScreen} from './map';
import type {TabParamList} from './routes';
import {SettingsScreen} from './settings';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TABS = {
  Journal: {titleKey: 'tabs.journal', Icon: BookOpen},
  Calendar: {titleKey: 'tabs.calendar', Icon: CalendarDays},
  Gallery: {titleKey: 'tabs.gallery', Icon: Images},
  Map: {titleKey: 'tabs.map', Icon: MapIcon},
  Settings: {titleKey: 'tabs.settings', Icon: Settings},
} as const;

function createIconRenderer(
  Icon: IconComponent,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({color}) => <Icon size={23} color={color} />;
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();

  function getTabOptions({
    route,
  }: {
    route: {name: keyof TabParamList};
  }): BottomTabNavigationOptions {
    const {titleKey, Icon} = TABS[route.name];
    return {
      title: t(titleKey),
      headerShown: false,
      tabBarIcon: createIconRenderer(Icon),
      // Five labels leave no room to grow. iOS shows a large one on a long press.
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarInactiveTintColor: theme.textMuted,
      tabBarLabelStyle: {
        fontFamily: fonts.medium,
        fontWeight: 'normal',
        fontSize: 11,
        lineHeight: 14,
        marginHorizontal: -4,
      },
      tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
    };
  }

  return (
    <Tab.Navigator screenOptions={getTabOptions}>
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
