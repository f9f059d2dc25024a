import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {Spot, SpotValues} from '../../models/spot';
import {LIMITS, spotValuesSchema} from '../../models/validation';
import {createSpot, updateSpot} from '../../services/database/customSpots';
import {DuplicateNameError} from '../../services/database/errors';
import {getSpot} from '../../services/database/spots';
import {buildUnsavedSpot} from '../../services/transfer/unsavedSpot';
import {useAccount} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {FormTextField} from '../generic/FormTextField';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useDiscardGuard} from '../generic/useDiscardGuard';
import {useSaveAction} from '../generic/useSaveAction';
import type {ScreenProps} from '../routes';
import {LocationField} from './LocationField';
import {SpotActions} from './SpotActions';

const locationSchema = spotValuesSchema.pick({lat: true, lon: true});
const spotFormSchema = z
  .object({
    name: spotValuesSchema.shape.name,
    location: locationSchema.nullable().pipe(locationSchema),
  })
  .transform(({name, location}): SpotValues => ({name, ...location}));

function SpotEditor({
  spot,
  route: {params},
  navigation,
}: ScreenProps<'SpotEditor'> & {spot: Spot | null}): ReactElement {
  const {t} = useTranslation();
  const {database} = useAccount();
  const [openedSpot] = useState(spot);
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: {
      name: spot?.name ?? params?.name ?? '',
      location: spot
        ? {lat: spot.lat, lon: spot.lon}
        : (params?.coordinates ?? null),
    },
  });
  const location = useController({control, name: 'location'});
  const allowExit = useDiscardGuard(formState.isDirty);
  const {isSaving, runSave} = useSaveAction();

  function closeEditor(pickedSpotId?: string): void {
    allowExit();
    if (params?.returnTo && pickedSpotId) {
      navigation.popTo(params.returnTo, {pickedSpotId}, {merge: true});
    } else {
      navigation.goBack();
    }
  }

  async function saveSpot(values: SpotValues): Promise<void> {
    try {
      if (params?.importSpots) {
        const placedSpot = await buildUnsavedSpot(
          database,
          values,
          params.importSpots,
        );
        allowExit();
        navigation.popTo('Import', {placedSpot}, {merge: true});
        return;
      }
      if (openedSpot) {
        await updateSpot(database, openedSpot, values);
      }
      closeEditor(openedSpot?.id ?? (await createSpot(database, values)));
    } catch (error) {
      if (!(error instanceof DuplicateNameError)) {
        throw error;
      }
      setError('name', {message: 'duplicate'}, {shouldFocus: true});
    }
  }

  function describeNameError(code: string | undefined): string {
    if (code === 'duplicate') {
      return t('customSpots.nameDuplicate');
    }
    return code === 'too_long'
      ? t('customSpots.nameTooLong', {max: LIMITS.spotName.max})
      : t('customSpots.nameRequired');
  }

  return (
    <>
      <StackHeader
        isModal
        title={openedSpot ? t('customSpots.edit') : t('customSpots.new')}
      />
      <ScrollContent
        footer={
          <Button
            label={t('customSpots.save')}
            isBusy={isSaving}
            onPress={() => runSave(handleSubmit(saveSpot))}
          />
        }>
        <FormTextField
          control={control}
          name="name"
          label={t('customSpots.name')}
          placeholder={t('customSpots.namePlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
          describeError={describeNameError}
        />
        <LocationField
          value={location.field.value}
          isMissing={location.fieldState.invalid}
          onChange={location.field.onChange}
        />
        {openedSpot && (
          <SpotActions spot={openedSpot} onDeleted={closeEditor} />
        )}
      </ScrollContent>
    </>
  );
}

export function SpotEditorScreen(
  screenProps: ScreenProps<'SpotEditor'>,
): ReactElement {
  const spotId = screenProps.route.params?.spotId;
  const spot = useDatabaseQuery({
    key: ['openedSpot', spotId],
    entities: [],
    read: async database => (spotId ? getSpot(database, spotId) : null),
  });
  return (
    <Screen>
      {spot !== undefined && <SpotEditor {...screenProps} spot={spot} />}
    </Screen>
  );
}
