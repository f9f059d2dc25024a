import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import Wind from 'lucide-react-native/icons/wind';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Preferences} from '../../models/preferences';
import {HEIGHT_UNITS, WIND_UNITS} from '../../models/units';
import {useBoards} from '../boards/useBoards';
import {
  useAccount,
  useAccountController,
  usePreferences,
} from '../generic/AccountContext';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {SurfboardIcon} from '../generic/icons';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {TabHeader} from '../generic/TabHeader';
import {useSaveAction} from '../generic/useSaveAction';
import {useCustomSpots} from '../spots/useCustomSpots';
import {describeSyncStatus} from './describeSyncStatus';
import {ThemePicker} from './ThemePicker';
import {UnitRow} from './UnitRow';
import {useSignOut} from './useSignOut';
import {useSyncStatus} from './useSyncStatus';

function AccountRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useAccount();
  const {icon, title, isError} = describeSyncStatus(t, useSyncStatus());
  return (
    <ListRow
      icon={icon}
      title={user.email}
      subtitle={title}
      color={isError ? 'danger' : 'text'}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useDeviceServices();
  const controller = useAccountController();
  const preferences = usePreferences();
  const boards = useBoards();
  const spots = useCustomSpots();
  const {runWrite} = useSaveAction();
  const signOut = useSignOut();

  function changePreferences(changes: Partial<Preferences>): void {
    haptics.playSelection();
    runWrite(() => controller.setPreferences(changes));
  }

  return (
    <Screen hasGradient>
      <TabHeader title={t('tabs.settings')} />
      <ScrollContent>
        <ThemePicker
          value={preferences.themeId}
          onChange={themeId => changePreferences({themeId})}
        />
        <RowGroup>
          <ListRow
            icon={SurfboardIcon}
            title={t('boards.title')}
            value={boards?.length.toString()}
            onPress={() => navigation.navigate('Boards')}
          />
          <ListRow
            icon={MapPin}
            title={t('customSpots.title')}
            value={spots?.length.toString()}
            onPress={() => navigation.navigate('CustomSpots')}
          />
          <UnitRow
            icon={Ruler}
            title={t('settings.height')}
            units={HEIGHT_UNITS}
            value={preferences.heightUnit}
            onChange={heightUnit => changePreferences({heightUnit})}
          />
          <UnitRow
            icon={Wind}
            title={t('settings.wind')}
            units={WIND_UNITS}
            value={preferences.windUnit}
            onChange={windUnit => changePreferences({windUnit})}
          />
        </RowGroup>
        <RowGroup>
          <AccountRow />
          <ListRow
            icon={Download}
            title={t('transfer.title')}
            onPress={() => navigation.navigate('Transfer')}
          />
          <ListRow
            icon={Info}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon={LogOut}
            title={t('settings.signOut')}
            hasChevron={false}
            onPress={signOut}
          />
          <ListRow
            icon={Trash}
            title={t('deleteAccount.title')}
            color="danger"
            hasChevron={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
