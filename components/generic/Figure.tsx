import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  caption?: string;
  variant?: 'figure' | 'heading';
}

/** A number in display type with a small unit, and optionally a caption below it. */
export function Figure({
  value,
  unit,
  caption,
  variant = 'figure',
}: FigureProps): ReactElement {
  return (
    <View accessible>
      <AppText variant={variant}>
        {value}
        {unit !== undefined && (
          <AppText variant="secondary" color="textMuted">{` ${unit}`}</AppText>
        )}
      </AppText>
      {caption !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {caption}
        </AppText>
      )}
    </View>
  );
}
