import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AdjustableViewProps extends ViewProps {
  label: string;
  valueText: string;
  onAdjust: (direction: -1 | 1) => void;
}

/** A dragged control, which a screen reader adjusts in steps. */
export function AdjustableView({
  label,
  valueText,
  onAdjust,
  ...viewProps
}: AdjustableViewProps): ReactElement {
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
