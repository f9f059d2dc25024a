import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../generic/Notice';
import {TextButton} from '../generic/TextButton';

interface CalendarEmptyStateProps {
  month: string;
  selectedDate: string | null;
  today: string;
  onShowToday: () => void;
}

export function CalendarEmptyState({
  month,
  selectedDate,
  today,
  onShowToday,
}: CalendarEmptyStateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if ((selectedDate ?? `${month}-01`) > today) {
    return (
      <Notice
        icon={Sunrise}
        title={t('calendar.futureTitle')}
        message={t('calendar.futureMessage')}>
        <TextButton label={t('calendar.backToToday')} onPress={onShowToday} />
      </Notice>
    );
  }
  if (selectedDate === null) {
    return (
      <Notice
        icon={CalendarDays}
        title={t('calendar.emptyMonthTitle')}
        message={t('calendar.emptyMonthMessage')}
      />
    );
  }
  return (
    <Notice
      icon={Waves}
      title={t('calendar.emptyDayTitle')}
      message={t('calendar.emptyDayMessage')}>
      <TextButton
        icon={Plus}
        label={t('calendar.logOnDay')}
        onPress={() =>
          navigation.navigate(
            'LogSession',
            selectedDate === today ? undefined : {date: selectedDate},
          )
        }
      />
    </Notice>
  );
}
