import {useImperativeHandle, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import SystemMapView, {Marker} from 'react-native-maps';
import type {LatLng, Region} from 'react-native-maps';

import {clamp} from './imageGeometry';
import type {Coordinates, MapPin, MapRegion, MapViewProps} from './types';

const MAX_LAT = 85;
const MAX_LON_DELTA = 359;

function toCoordinates({latitude, longitude}: LatLng): Coordinates {
  return {lat: latitude, lon: longitude};
}

/** Apple Maps throws on a region that reaches past a pole or around the world. */
function toSystemRegion({lat, lon, latDelta, lonDelta}: MapRegion): Region {
  const north = clamp(lat + latDelta / 2, -MAX_LAT, MAX_LAT);
  const south = clamp(lat - latDelta / 2, -MAX_LAT, MAX_LAT);
  return {
    latitude: (north + south) / 2,
    longitude: lon - 360 * Math.round(lon / 360),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(lonDelta, MAX_LON_DELTA),
  };
}

function toMapRegion(region: Region): MapRegion {
  const {latitudeDelta, longitudeDelta} = region;
  // Across the antimeridian, the span can be reported as east minus west.
  const lonDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {...toCoordinates(region), latDelta: latitudeDelta, lonDelta};
}

function PinMarker({pin}: {pin: MapPin}): ReactElement {
  const [height, setHeight] = useState(0);
  const anchorY = pin.anchor === 'center' ? 0.5 : 1;
  return (
    <Marker
      identifier={pin.id}
      coordinate={{latitude: pin.lat, longitude: pin.lon}}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{x: 0.5, y: anchorY}}
      centerOffset={{x: 0, y: (0.5 - anchorY) * height}}
      stopPropagation
      accessibilityRole="button"
      accessibilityLabel={pin.accessibilityLabel}
      onPress={() => pin.onPress?.()}>
      <View
        collapsable={false}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        {pin.content}
      </View>
    </Marker>
  );
}

export function MapView({
  ref,
  initialRegion,
  pins,
  isDark,
  accessibilityLabel,
  onRegionChange,
  onPress,
  onLongPress,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<SystemMapView>(null);
  const [region, setRegion] = useState(initialRegion);
  const colorScheme = isDark ? 'dark' : 'light';

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (targetRegion, durationMs) =>
        mapRef.current?.animateToRegion(
          toSystemRegion(targetRegion),
          durationMs,
        ),
    }),
    [],
  );

  return (
    <SystemMapView
      // Android reads the color scheme only on mount, so a change remounts at the last region.
      key={colorScheme}
      ref={mapRef}
      userInterfaceStyle={colorScheme}
      initialRegion={toSystemRegion(region)}
      accessibilityLabel={accessibilityLabel}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={systemRegion => {
        const visibleRegion = toMapRegion(systemRegion);
        setRegion(visibleRegion);
        onRegionChange?.(visibleRegion);
      }}
      onPress={({nativeEvent}) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toCoordinates(nativeEvent.coordinate));
        }
      }}
      onLongPress={({nativeEvent}) =>
        onLongPress?.(toCoordinates(nativeEvent.coordinate))
      }
      style={style}>
      {pins.map(pin => (
        <PinMarker key={pin.id} pin={pin} />
      ))}
    </SystemMapView>
  );
}

/** Replaces `MapView` without a Google Maps key, because Android would crash on mount. */
export function MissingKeyMapView({
  missingKeyNotice,
  style,
}: MapViewProps): ReactElement {
  return <View style={style}>{missingKeyNotice}</View>;
}
