import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import type {MapViewProps, PixelSize} from '../../../services/device/types';
import {
  fitRegion,
  getVisibleRegion,
  panCamera,
  toCoordinates,
  toScreenPoint,
  zoomCamera,
} from './camera';
import type {Camera} from './camera';
import {drawCoastlines} from './drawCoastlines';
import {useMapGestures} from './useMapGestures';

const SETTLE_DELAY_MS = 80;

interface MapCanvasProps extends MapViewProps {
  camera: Camera;
  size: PixelSize;
  updateCamera: (update: (camera: Camera) => Camera) => void;
}

function MapCanvas({
  camera,
  size,
  updateCamera,
  pins,
  isDark,
  onRegionChange,
  onPress,
  onLongPress,
}: MapCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const gestureHandlers = useMapGestures({
    onPan: delta => updateCamera(current => panCamera(current, delta)),
    onZoom: (factor, focus) =>
      updateCamera(current => zoomCamera(current, factor, focus, size)),
    onPress: point => onPress?.(toCoordinates(point, camera, size)),
    onLongPress: point => onLongPress?.(toCoordinates(point, camera, size)),
  });

  useEffect(() => {
    if (canvasRef.current) {
      drawCoastlines(canvasRef.current, camera, size, isDark);
    }
  }, [camera, size, isDark]);

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getVisibleRegion(camera, size)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  return (
    <>
      <canvas
        ref={canvasRef}
        data-testid="map"
        style={canvasStyle}
        {...gestureHandlers}
      />
      {pins.map(pin => {
        const {x, y} = toScreenPoint(pin, camera, size);
        return (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.accessibilityLabel}
            onPress={pin.onPress}
            style={[
              pin.anchor === 'center'
                ? styles.centerAnchor
                : styles.bottomAnchor,
              {left: x, top: y},
            ]}>
            {pin.content}
          </Pressable>
        );
      })}
    </>
  );
}

/** Natural Earth coastlines that can be dragged, and zoomed with the wheel or a double click. */
export function MapView({ref, ...props}: MapViewProps): ReactElement {
  const [size, setSize] = useState<PixelSize | null>(null);
  const [region, setRegion] = useState(props.initialRegion);
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const camera = useMemo(
    () => movedCamera ?? (size && fitRegion(region, size)),
    [movedCamera, region, size],
  );

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion(targetRegion) {
        setRegion(targetRegion);
        setMovedCamera(null);
      },
    }),
    [],
  );

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      style={[styles.map, props.style]}
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden screen has no size in a browser.
        if (layout.width > 0 && layout.height > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}>
      {size && camera && (
        <MapCanvas
          {...props}
          camera={camera}
          size={size}
          updateCamera={update =>
            setMovedCamera(current => update(current ?? camera))
          }
        />
      )}
    </View>
  );
}

const canvasStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  cursor: 'grab',
  touchAction: 'none',
};

const styles = StyleSheet.create({
  map: {overflow: 'hidden'},
  bottomAnchor: {
    position: 'absolute',
    transform: [{translateX: '-50%'}, {translateY: '-100%'}],
  },
  centerAnchor: {
    position: 'absolute',
    transform: [{translateX: '-50%'}, {translateY: '-50%'}],
  },
});
