import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {InUseError} from '../../services/database/errors';
import {
  discardRejectedWrite,
  retryRejectedWrite,
  type RejectedWrite,
} from '../../services/sync/rejectedWrites';
import {useAccount} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {joinDetails} from '../generic/formatter';
import {InlineError} from '../generic/InlineError';
import {Notice} from '../generic/Notice';
import {TextButton} from '../generic/TextButton';
import {showToast} from '../generic/ToastHost';
import {useFormatter} from '../generic/useFormatter';
import {useApiRequest} from '../onboarding/useApiRequest';

const FIELD_LABELS = {
  spotId: 'spot',
  startAt: 'start',
  utcOffsetMin: 'start',
  durationMin: 'duration',
  stars: 'rating',
  waveHeightFt: 'waveHeight',
  boardId: 'board',
  notes: 'notes',
  noteVersions: 'notes',
  name: 'name',
  lengthIn: 'length',
  lat: 'location',
  lon: 'location',
  timeZone: 'location',
} as const;

function getFieldLabel({
  rejection,
}: RejectedWrite): (typeof FIELD_LABELS)[keyof typeof FIELD_LABELS] | 'other' {
  const fields = rejection?.fields.map(path => path.split('.')[0]) ?? [];
  return (
    Object.entries(FIELD_LABELS).find(([field]) =>
      fields.includes(field),
    )?.[1] ?? 'other'
  );
}

export function RejectedWriteCard({
  write,
}: {
  write: RejectedWrite;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const navigation = useNavigation();
  const {database, api} = useAccount();
  const requestConfirmation = useConfirmation();
  const request = useApiRequest();
  const {entity, entityId, name, startTime} = write;
  const isDeletion = name === null && startTime === null;

  function openEditor(): void {
    if (entity === 'session') {
      navigation.navigate('LogSession', {sessionId: entityId});
    } else if (entity === 'board') {
      navigation.navigate('BoardEditor', {boardId: entityId});
    } else {
      navigation.navigate('SpotEditor', {spotId: entityId});
    }
  }

  async function discardChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rejectedWrites.discardTitle'),
      message: t('rejectedWrites.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await discardRejectedWrite(database, api, write);
    } catch (error) {
      if (!(error instanceof InUseError)) {
        throw error;
      }
      showToast(t('rejectedWrites.inUse'), 'error');
    }
  }

  return (
    <>
      <Notice
        icon={CircleAlert}
        isError
        title={
          isDeletion
            ? t('rejectedWrites.deletionTitle')
            : joinDetails([name, startTime && formatDay(startTime)])
        }
        message={
          isDeletion
            ? t('rejectedWrites.deletionMessage')
            : t(`rejectedWrites.reasons.${getFieldLabel(write)}`)
        }>
        {!isDeletion && (
          <TextButton label={t('common.edit')} onPress={openEditor} />
        )}
        <TextButton
          label={t('common.retry')}
          color="text"
          onPress={() =>
            request.runRequest(() => retryRejectedWrite(database, write))
          }
        />
        {!isDeletion && (
          <TextButton
            label={t('common.discard')}
            color="danger"
            onPress={() => request.runRequest(discardChange)}
          />
        )}
      </Notice>
      <InlineError message={request.errorMessage} />
    </>
  );
}
