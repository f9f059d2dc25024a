import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import {useRef, useState, type ComponentRef, type ReactElement} from 'react';
import {
  FormProvider,
  useForm,
  useWatch,
  type FieldErrors,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {z} from 'zod';

import {
  MANUAL_FIELD_BY_CONDITION,
  type ManualConditions,
} from '../../../models/conditions';
import type {SessionValues} from '../../../models/session';
import type {
  DraftTarget,
  SessionDraft,
  SessionFormValues,
} from '../../../models/sessionDraft';
import {createSessionSchema} from '../../../models/validation';
import {submitSessionDraft} from '../../../services/database/sessionDrafts';
import {spacing} from '../../../stylesheets/tokens';
import {BoardPickerRow} from '../../boards/BoardPickerRow';
import {useAccount} from '../../generic/AccountContext';
import {Button} from '../../generic/Button';
import {DateTimeRow} from '../../generic/DateTimeRow';
import {useDeviceServices} from '../../generic/DeviceServicesContext';
import {IconText} from '../../generic/IconText';
import {InlineError} from '../../generic/InlineError';
import {RowGroup} from '../../generic/RowGroup';
import {Screen} from '../../generic/Screen';
import {ScrollContent} from '../../generic/ScrollContent';
import {StackHeader} from '../../generic/StackHeader';
import {TextButton} from '../../generic/TextButton';
import {showToast} from '../../generic/ToastHost';
import {useDiscardGuard} from '../../generic/useDiscardGuard';
import {useSaveAction} from '../../generic/useSaveAction';
import {MediaField} from '../../media/MediaField';
import type {ScreenProps} from '../../routes';
import {ConditionsPanel} from '../conditions/ConditionsPanel';
import {DurationRow} from './DurationRow';
import {NotesField} from './NotesField';
import {RatingSection} from './RatingSection';
import {SpotSection} from './SpotSection';
import {useConditionsPreview} from './useConditionsPreview';
import {useDraftStorage} from './useDraftStorage';
import {USER_CHANGE, useSpotAndStart} from './useSpotAndStart';
import {WaveHeightSection} from './WaveHeightSection';

// The identity step gives the schema the form's type, in which the spot and stars can be missing.
const resolver = zodResolver(
  z.preprocess(
    (values: SessionFormValues) => values,
    createSessionSchema(() => new Date()),
  ),
);

interface SessionFormProps {
  target: DraftTarget;
  draft: SessionDraft;
  isRestored: boolean;
  pickedSpotId: string | undefined;
  onRestart: () => void;
}

export function SessionForm({
  target,
  draft: initialDraft,
  isRestored,
  pickedSpotId,
  onRestart,
}: SessionFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'LogSession'>['navigation']>();
  const {database} = useAccount();
  const {haptics} = useDeviceServices();
  const {isSaving, runSave} = useSaveAction();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [isImportingMedia, setIsImportingMedia] = useState(false);

  const form = useForm<SessionFormValues, unknown, SessionValues>({
    defaultValues: initialDraft.values,
    resolver,
    shouldFocusError: false,
  });
  const {errors, isDirty} = form.formState;
  const values = useWatch({
    control: form.control,
    compute: (formValues: SessionFormValues) => formValues,
  });
  const draft = {...initialDraft, values};
  const isNew = draft.openedSession === null;

  const closeDraft = useDraftStorage(target, draft, isDirty || isRestored);
  const allowExit = useDiscardGuard(isDirty || isRestored, () =>
    runSave(closeDraft),
  );
  const {
    spot,
    isAtSpot,
    suggestedSpots,
    startTime,
    changeSpot,
    changeStart,
    changeDuration,
  } = useSpotAndStart(form, draft, pickedSpotId);
  const {conditions, lookupStatus, capturedConditions, refreshConditions} =
    useConditionsPreview(draft, spot);

  function changeConditions(changes: Partial<ManualConditions>): void {
    for (const field of Object.values(MANUAL_FIELD_BY_CONDITION)) {
      const value = changes[field];
      if (value !== undefined) {
        form.setValue(field, value, USER_CHANGE);
      }
    }
  }

  async function saveSession(validValues: SessionValues): Promise<void> {
    const sessionId = await submitSessionDraft(database, {
      target,
      draft,
      values: validValues,
      capturedConditions,
    });
    await closeDraft();
    haptics.playSuccess();
    allowExit();
    if (isNew) {
      navigation.replace('SessionDetail', {sessionId});
      return;
    }
    if (sessionId !== draft.sessionId) {
      showToast(t('session.deletedElsewhere'));
    }
    navigation.popTo('SessionDetail', {sessionId});
  }

  function revealErrors({
    spotId,
    stars,
    waveHeightFt,
  }: FieldErrors<SessionFormValues>): void {
    if (spotId ?? stars ?? waveHeightFt) {
      scrollRef.current?.scrollTo({y: 0});
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  const startMessage =
    errors.startAt?.message === 'in_future'
      ? t('session.errors.startInFuture')
      : t('session.errors.startTooEarly');

  return (
    <Screen>
      <StackHeader
        isModal
        title={isNew ? t('session.logTitle') : t('session.editTitle')}
      />
      <FormProvider {...form}>
        <ScrollContent
          ref={scrollRef}
          footer={
            <Button
              label={t('session.save')}
              isBusy={isSaving || isImportingMedia}
              onPress={() =>
                runSave(form.handleSubmit(saveSession, revealErrors))
              }
            />
          }>
          {isRestored && (
            <View style={styles.restoredRow}>
              <IconText icon={History} text={t('session.draftRestored')} />
              <TextButton
                label={t('session.startOver')}
                onPress={() => runSave(() => closeDraft().then(onRestart))}
              />
            </View>
          )}
          <SpotSection
            spot={spot}
            isAtSpot={isAtSpot}
            suggestedSpots={suggestedSpots}
            hasError={errors.spotId !== undefined}
            onChange={changeSpot}
          />
          <RatingSection />
          <WaveHeightSection />
          <ConditionsPanel
            conditions={conditions}
            startTime={startTime}
            lookupStatus={lookupStatus}
            onRefresh={refreshConditions}
            onChange={changeConditions}
          />
          <RowGroup>
            <View>
              <DateTimeRow
                label={t('session.start')}
                value={startTime}
                onChange={changeStart}
              />
              {errors.startAt && (
                <View style={styles.startError}>
                  <InlineError message={startMessage} />
                </View>
              )}
            </View>
            <DurationRow
              durationMin={values.durationMin}
              hasError={errors.durationMin !== undefined}
              onChange={changeDuration}
            />
            <BoardPickerRow
              boardId={values.boardId}
              onChange={boardId =>
                form.setValue('boardId', boardId, USER_CHANGE)
              }
            />
            <MediaField
              sessionId={target.sessionId}
              value={values.media}
              onChange={media => form.setValue('media', media, USER_CHANGE)}
              onBusyChange={setIsImportingMedia}
            />
          </RowGroup>
          <NotesField />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  restoredRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  startError: {paddingBottom: spacing.md},
});
