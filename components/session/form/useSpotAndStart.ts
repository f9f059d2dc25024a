import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import {createStartTime, type StartTime} from '../../../models/localTime';
import type {SessionValues} from '../../../models/session';
import {
  getDeviceTimeZone,
  getStartForDuration,
  moveClockReading,
  type SessionDraft,
  type SessionFormValues,
} from '../../../models/sessionDraft';
import type {Spot} from '../../../models/spot';
import {sessionValuesSchema} from '../../../models/validation';
import {listSpots} from '../../../services/database/spots';
import {useDatabaseQuery} from '../../generic/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useSpotSuggestions} from './useSpotSuggestions';

export type SessionFormApi = UseFormReturn<
  SessionFormValues,
  unknown,
  SessionValues
>;

export const USER_CHANGE = {shouldDirty: true, shouldValidate: true};

export interface SpotAndStart {
  spot: Spot | null;
  isAtSpot: boolean;
  suggestedSpots: Spot[];
  startTime: StartTime;
  changeSpot: (spot: Spot) => void;
  changeStart: (clockReading: StartTime) => void;
  changeDuration: (durationMin: number | null) => void;
}

/** The spot, the start and the duration, each of which can move another. */
export function useSpotAndStart(
  {setValue}: SessionFormApi,
  {values, openedAt, openedSession}: SessionDraft,
  pickedSpotId: string | undefined,
): SpotAndStart {
  const navigation = useNavigation<ScreenProps<'LogSession'>['navigation']>();
  const spots = useDatabaseQuery({
    key: ['spots'],
    entities: ['spot'],
    read: listSpots,
  });
  const spot = spots?.find(({id}) => id === values.spotId) ?? null;
  const {spotAtPosition, suggestedSpots} = useSpotSuggestions(
    spots,
    values.spotId,
    openedSession === null,
  );

  const timeZone = spot?.timeZone ?? getDeviceTimeZone();
  const isAsStored =
    openedSession?.spotId === values.spotId &&
    openedSession.startAt === values.startAt;
  const startTime = isAsStored
    ? openedSession
    : createStartTime(new Date(values.startAt), timeZone);

  function changeSpot(nextSpot: Spot): void {
    setValue('spotId', nextSpot.id, USER_CHANGE);
    if (values.isStartChosen) {
      setValue(
        'startAt',
        moveClockReading(startTime, nextSpot.timeZone),
        USER_CHANGE,
      );
    }
  }

  function changeStart(clockReading: StartTime): void {
    setValue('isStartChosen', true, USER_CHANGE);
    setValue('startAt', moveClockReading(clockReading, timeZone), USER_CHANGE);
  }

  function changeDuration(durationMin: number | null): void {
    setValue('durationMin', durationMin, USER_CHANGE);
    if (
      !values.isStartChosen &&
      sessionValuesSchema.shape.durationMin.safeParse(durationMin).success
    ) {
      setValue(
        'startAt',
        getStartForDuration(openedAt, durationMin),
        USER_CHANGE,
      );
    }
  }

  const pickedSpot = spots?.find(({id}) => id === pickedSpotId);
  const acceptPickedSpot = useEffectEvent((nextSpot: Spot) => {
    changeSpot(nextSpot);
    navigation.setParams({pickedSpotId: undefined});
  });
  useEffect(() => pickedSpot && acceptPickedSpot(pickedSpot), [pickedSpot]);

  const preselectedSpotId =
    values.spotId === null && !values.isStartChosen
      ? spotAtPosition?.id
      : undefined;
  useEffect(() => {
    if (preselectedSpotId !== undefined) {
      // Not a change by the surfer, so closing the form asks nothing.
      setValue('spotId', preselectedSpotId, {shouldValidate: true});
    }
  }, [preselectedSpotId, setValue]);

  return {
    spot,
    isAtSpot: spot !== null && spot.id === spotAtPosition?.id,
    suggestedSpots,
    startTime,
    changeSpot,
    changeStart,
    changeDuration,
  };
}
