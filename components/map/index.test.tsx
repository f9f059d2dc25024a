import {act, waitFor} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';

import type {Database} from '../../services/database/database';
import type {MapViewProps} from '../../services/device/types';
import {createFakeDeviceServices} from '../../test/fakes';
import {createTestDatabase} from '../../test/support/database';
import {logSession, PLEASURE_POINT, ULUWATU} from '../../test/support/journal';
import {renderWithDatabase} from '../../test/support/renderWithDatabase';
import {MapScreen} from '.';

const CALIFORNIA = {lat: 37, lon: -122, latDelta: 0.3, lonDelta: 0.3};
const MID_PACIFIC = {lat: 14, lon: 176, latDelta: 90, lonDelta: 70};

const fakeServices = createFakeDeviceServices();
const animateToRegion = jest.fn();
let database: Database;
let mapProps: MapViewProps | undefined;

function RecordingMapView(props: MapViewProps) {
  mapProps = props;
  useImperativeHandle(props.ref, () => ({animateToRegion}));
  return null;
}

async function renderMap(reportedRegion: typeof CALIFORNIA): Promise<void> {
  await renderWithDatabase(MapScreen, database, {
    ...fakeServices,
    MapView: RecordingMapView,
  });
  await waitFor(() => expect(mapProps).toBeDefined());
  await act(() => mapProps?.onRegionChange?.(reportedRegion));
}

beforeEach(async () => {
  mapProps = undefined;
  animateToRegion.mockClear();
  database = await createTestDatabase();
  await logSession(database);
  await logSession(database);
});

afterAll(() => fakeServices.controls.dispose());

it('moves to the most surfed spot when the widest zoom shows no spot', async () => {
  await logSession(database, {spotId: ULUWATU});

  await renderMap(MID_PACIFIC);

  expect(animateToRegion.mock.lastCall[0].lon).toBeCloseTo(-122.02);
});

it('stays where the surfer has dragged it', async () => {
  await renderMap(CALIFORNIA);

  await act(() => mapProps?.onRegionChange?.(MID_PACIFIC));

  expect(animateToRegion).not.toHaveBeenCalled();
});

it('stays in position when a new spot is in view', async () => {
  await renderMap(CALIFORNIA);

  await act(() => logSession(database, {spotId: PLEASURE_POINT}));

  await waitFor(() => expect(mapProps?.pins).toHaveLength(2));
  expect(animateToRegion).not.toHaveBeenCalled();
});

it('fits all spots when a new one is out of view', async () => {
  await renderMap(CALIFORNIA);

  await act(() => logSession(database, {spotId: ULUWATU}));

  await waitFor(() => expect(animateToRegion).toHaveBeenCalled());
  expect(animateToRegion.mock.lastCall[0].lon).toBeCloseTo(176.5, 0);
});
