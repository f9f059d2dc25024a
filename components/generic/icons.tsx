import type {ComponentType, ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

export interface IconProps {
  size?: number;
  color?: string;
}

/** A Lucide icon or one of ours. */
export type IconComponent = ComponentType<IconProps>;

export function SurfboardIcon({size = 24, color}: IconProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M21.5 2.5C14.5 3.5 6.5 10.5 2.5 18.5l3 3C13.5 17.5 20.5 9.5 21.5 2.5Z" />
      <Path d="m9 11 4 4" />
    </Svg>
  );
}

export function LogoIcon({size = 24, color}: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path d="M5.5 11.5a6.5 6.5 0 0 1 13 0Z" fill={color} />
      <Path
        d="M2 15.4q2-1.6 4 0t4 0 4 0 4 0 4 0M6 19.4q2 1.6 4 0t4 0 4 0"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
