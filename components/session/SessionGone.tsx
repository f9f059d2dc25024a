import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';

export function SessionGone(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen hasGradient>
      <EmptyState
        icon={Trash}
        title={t('session.goneTitle')}
        message={t('session.goneMessage')}>
        <Button label={t('common.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
