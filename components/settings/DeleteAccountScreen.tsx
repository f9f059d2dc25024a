import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccount, useAccountController} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import {TextButton} from '../generic/TextButton';
import {TextField} from '../generic/TextField';
import {useIsOnline} from '../generic/useIsOnline';
import {FormIntroduction} from '../onboarding/FormIntroduction';
import {IconMedallion} from '../onboarding/IconMedallion';
import {useApiRequest} from '../onboarding/useApiRequest';
import type {ScreenProps} from '../routes';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation();
  const {user, needsSignIn} = useAccount();
  const controller = useAccountController();
  const isOnline = useIsOnline();
  const request = useApiRequest();
  const [typedText, setTypedText] = useState('');
  return (
    <Screen>
      <StackHeader isModal title={t('deleteAccount.title')} />
      <ScrollContent
        footer={
          <>
            <TextField
              label={t('deleteAccount.prompt', {word: CONFIRMATION_WORD})}
              value={typedText}
              onChangeText={setTypedText}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
              error={
                isOnline ? request.errorMessage : t('deleteAccount.offline')
              }
            />
            {needsSignIn && (
              <TextButton
                label={t('welcome.signInAgain')}
                onPress={() => navigation.navigate('SignInAgain')}
              />
            )}
            <Button
              label={t('deleteAccount.confirm')}
              variant="danger"
              isBusy={request.isPending}
              isDisabled={typedText.trim() !== CONFIRMATION_WORD}
              onPress={() => request.runRequest(controller.deleteAccount)}
            />
          </>
        }>
        <IconMedallion icon={Trash} color="danger" />
        <FormIntroduction
          title={t('deleteAccount.heading')}
          message={t('deleteAccount.message', {email: user.email})}
        />
        <RowGroup>
          <ListRow icon={BookOpen} title={t('deleteAccount.journal')} />
          <ListRow icon={Images} title={t('deleteAccount.media')} />
          <ListRow icon={Smartphone} title={t('deleteAccount.devices')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
