import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import type {ImageFile, PixelSize} from '../../services/device/types';
import {useDeviceServices} from './DeviceServicesContext';

export interface CaptureEvents {
  /** To be called once the content, with all its images, is drawn. */
  onReady: () => void;
  onError: (error: Error) => void;
}

interface ViewCapture {
  /** Render it below an opaque view that fills the screen. */
  hiddenView: ReactElement;
  /** Mounts the content at `convertToPoints(size)` and captures it when it is ready. */
  captureContent: (
    size: PixelSize,
    renderContent: (events: CaptureEvents) => ReactNode,
  ) => Promise<ImageFile>;
}

export function convertToPoints({width, height}: PixelSize): PixelSize {
  const pixelRatio = PixelRatio.get();
  return {width: width / pixelRatio, height: height / pixelRatio};
}

export function useViewCapture(): ViewCapture {
  const {images} = useDeviceServices();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [capturedView, setCapturedView] = useState<ReactElement | null>(null);

  return {
    hiddenView: (
      <View aria-hidden style={styles.container}>
        {capturedView}
      </View>
    ),
    async captureContent(size, renderContent) {
      try {
        await new Promise<void>((resolve, reject) =>
          setCapturedView(
            <View
              ref={viewRef}
              collapsable={false}
              style={convertToPoints(size)}>
              {renderContent({
                // The native view exists only after the current commit is mounted.
                onReady: () => requestAnimationFrame(() => resolve()),
                onError: reject,
              })}
            </View>,
          ),
        );
        return await images.captureView(viewRef, size);
      } finally {
        setCapturedView(null);
      }
    },
  };
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
