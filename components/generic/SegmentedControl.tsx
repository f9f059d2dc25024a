import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: 5, bottom: 5}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="secondaryMedium"
              color={isSelected ? 'background' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
              isCentered>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: radius.thumbnail,
      backgroundColor: theme.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      minHeight: 34,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radius.thumbnail - 3,
    },
    selected: {backgroundColor: theme.text},
  }),
);
