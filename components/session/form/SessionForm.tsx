import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState, type ComponentRef, type ReactElement} from 'react';
import {
  FormProvider,
  useForm,
  useWatch,
  type FieldErrors,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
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
import {BoardPickerRow} from '../../boards/BoardPickerRow';
import {Button} from '../../generic/Button';
import {RowGroup} from '../../generic/RowGroup';
import {Screen} from '../../generic/Screen';
import {ScrollContent} from '../../generic/ScrollContent';
import {StackHeader} from '../../generic/StackHeader';
import {useSaveAction} from '../../generic/useSaveAction';
import {MediaField} from '../../media/MediaField';
import {ConditionsPanel} from '../conditions/ConditionsPanel';
import {DurationRow} from './DurationRow';
import {NotesField} from './NotesField';
import {RatingSection} from './RatingSection';
import {RestoredDraftRow} from './RestoredDraftRow';
import {SpotSection} from './SpotSection';
import {StartRow} from './StartRow';
import {useConditionsPreview} from './useConditionsPreview';
import {useDraftLifecycle} from './useDraftLifecycle';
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
  const {isSaving, runSave} = useSaveAction();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const animated = !useReducedMotion();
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

  const {submitDraft, closeDraft} = useDraftLifecycle(
    target,
    draft,
    isDirty || isRestored,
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

  function saveSession(validValues: SessionValues): Promise<void> {
    return submitDraft(validValues, capturedConditions);
  }

  function revealErrors({
    spotId,
    stars,
    waveHeightFt,
  }: FieldErrors<SessionFormValues>): void {
    if (spotId ?? stars ?? waveHeightFt) {
      scrollRef.current?.scrollTo({y: 0, animated});
    } else {
      scrollRef.current?.scrollToEnd({animated});
    }
  }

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
            <RestoredDraftRow
              onRestart={() => runSave(() => closeDraft().then(onRestart))}
            />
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
            <StartRow
              startTime={startTime}
              errorCode={errors.startAt?.message}
              onChange={changeStart}
            />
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
