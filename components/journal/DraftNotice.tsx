import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {parseSessionDraftKey} from '../../models/sessionDraft';
import {listDraftKeys} from '../../services/database/drafts';
import {Notice} from '../generic/Notice';
import {TextButton} from '../generic/TextButton';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';

/** Offers the form that was open when the app was last closed. */
export function DraftNotice(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draftKey = useDatabaseQuery({
    key: ['draftKeys'],
    entities: ['draft'],
    read: listDraftKeys,
  })?.at(0);
  return draftKey ? (
    <Notice icon={PencilLine} title={t('journal.draftTitle')}>
      <TextButton
        label={t('journal.draftAction')}
        onPress={() =>
          navigation.navigate('LogSession', parseSessionDraftKey(draftKey))
        }
      />
    </Notice>
  ) : null;
}
