import type {ReactElement, ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Coordinates} from './system';

/** A center, and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export interface MapPin extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** A static view of a fixed size. Android draws it to a bitmap, without outer shadows. */
  content: ReactElement;
  /** The point of `content` that is on the coordinates. Defaults to `bottom`. */
  anchor?: 'bottom' | 'center';
  onPress?: () => void;
}

export interface MapViewHandle {
  /** A `durationMs` of 0 moves without animation. */
  animateToRegion(region: MapRegion, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  pins: readonly MapPin[];
  isDark: boolean;
  accessibilityLabel: string;
  /** Replaces the map in an Android build without a Google Maps key. */
  missingKeyNotice: ReactNode;
  /** Called with the visible region after each movement. */
  onRegionChange?: (region: MapRegion) => void;
  /** Not called for a press on a pin. */
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** A modal picker for a date and a time, open for as long as it is mounted. */
export interface DatePickerProps {
  value: Date;
  /** The offset in which `value` is shown and the selection is read. */
  utcOffsetMin: number;
  maximumDate?: Date;
  isDark: boolean;
  colors: {surface: string; border: string; text: string; accent: string};
  labels: {title: string; confirm: string; cancel: string};
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A top-to-bottom gradient. */
export interface GradientViewProps {
  colors: readonly string[];
  /** A position from 0 to 1 for each color. Defaults to even spacing. */
  locations?: readonly number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface VideoPlayerProps {
  uri: string;
  /** Request headers for a remote `uri`. */
  headers?: Record<string, string>;
  /** A paused player shows the current frame, so it can serve as a poster. */
  isPaused: boolean;
  hasControls: boolean;
  contentFit: 'contain' | 'cover';
  accessibilityLabel: string;
  onLoad?: () => void;
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
