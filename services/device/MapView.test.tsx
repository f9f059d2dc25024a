import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';

import {MapView, MissingKeyMapView} from './MapView';
import type {MapViewHandle} from './types';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  function SystemMapView({ref, ...mapProps}: {ref: unknown}) {
    useImperativeHandle(ref, () => ({animateToRegion: mockAnimateToRegion}));
    return <View {...mapProps} />;
  }
  return {__esModule: true, default: SystemMapView, Marker: View};
});

const pin = {
  id: 'uluwatu',
  lat: -8.8,
  lon: 115.1,
  accessibilityLabel: 'Uluwatu',
  content: <Text>3</Text>,
  onPress: jest.fn(),
};
const props = {
  ref: createRef<MapViewHandle>(),
  initialRegion: {lat: -8, lon: 115, latDelta: 2, lonDelta: 1},
  pins: [pin],
  isDark: false,
  accessibilityLabel: 'Map',
  missingKeyNotice: <Text>No key</Text>,
  onRegionChange: jest.fn(),
  onPress: jest.fn(),
  onLongPress: jest.fn(),
};
const coordinate = {latitude: 1, longitude: 2};
const getMap = () => screen.getByLabelText('Map');

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<MapView {...props} />);
});

it('opens at the initial region', () => {
  expect(getMap()).toHaveProp('initialRegion', {
    latitude: -8,
    longitude: 115,
    latitudeDelta: 2,
    longitudeDelta: 1,
  });
});

it("anchors a pin's bottom edge on both map providers", async () => {
  await fireEvent(screen.getByText('3').parent!, 'layout', {
    nativeEvent: {layout: {height: 48}},
  });
  expect(screen.getByLabelText('Uluwatu').props).toMatchObject({
    anchor: {x: 0.5, y: 1},
    centerOffset: {x: 0, y: -24},
  });
});

it('reports a press on a pin to the pin', async () => {
  await fireEvent.press(screen.getByLabelText('Uluwatu'));
  expect(pin.onPress).toHaveBeenCalledTimes(1);
});

it('ignores the map press that accompanies a pin press', async () => {
  await fireEvent(getMap(), 'press', {
    nativeEvent: {action: 'marker-press', coordinate},
  });
  expect(props.onPress).not.toHaveBeenCalled();
});

it.each([
  ['press', props.onPress],
  ['longPress', props.onLongPress],
])('reports the coordinates of a %s', async (eventName, callback) => {
  await fireEvent(getMap(), eventName, {nativeEvent: {coordinate}});
  expect(callback).toHaveBeenCalledWith({lat: 1, lon: 2});
});

it('reports a positive span across the antimeridian', async () => {
  await fireEvent(getMap(), 'regionChangeComplete', {
    latitude: -17,
    longitude: 179,
    latitudeDelta: 5,
    longitudeDelta: -350,
  });
  expect(props.onRegionChange).toHaveBeenCalledWith({
    lat: -17,
    lon: 179,
    latDelta: 5,
    lonDelta: 10,
  });
});

it('animates to a valid region when asked for one past the poles', () => {
  props.ref.current?.animateToRegion(
    {lat: 10, lon: 190, latDelta: 240, lonDelta: 400},
    300,
  );
  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    {latitude: 0, longitude: -170, latitudeDelta: 170, longitudeDelta: 359},
    300,
  );
});

it('keeps the visible region when the theme changes', async () => {
  const region = {...coordinate, latitudeDelta: 4, longitudeDelta: 2};
  await fireEvent(getMap(), 'regionChangeComplete', region);
  await screen.rerender(<MapView {...props} isDark />);
  expect(getMap().props).toMatchObject({
    userInterfaceStyle: 'dark',
    initialRegion: region,
  });
});

it('shows the notice and mounts no map without a key', async () => {
  await screen.rerender(<MissingKeyMapView {...props} />);
  expect(screen.getByText('No key')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map')).toBeNull();
});
