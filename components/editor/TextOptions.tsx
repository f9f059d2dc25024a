import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Overlay} from '../../models/media';
import type {PictureView} from '../../models/photoEdit';
import {textColors} from '../../stylesheets/textColors';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {radius, sizes} from '../../stylesheets/tokens';
import {SegmentedControl} from '../generic/SegmentedControl';
import {Tappable} from '../generic/Tappable';
import {getTextScale} from './overlayCommands';

const COLOR_NAMES = Object.keys(textColors) as (keyof typeof textColors)[];
const SIZE_NAMES = ['small', 'medium', 'large'] as const;
const RING_SIZE = 36;
const SIZE_TOLERANCE = 0.02;

interface TextOptionsProps {
  overlay: Overlay;
  view: PictureView;
  onChange: (overlay: Overlay) => void;
}

export function TextOptions({
  overlay,
  view,
  onChange,
}: TextOptionsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const sizeName = SIZE_NAMES.find(
    name =>
      Math.abs(getTextScale(overlay, name, view) / overlay.scale - 1) <
      SIZE_TOLERANCE,
  );
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('editor.textColor')}
        style={styles.colors}>
        {COLOR_NAMES.map(name => {
          const color = textColors[name];
          const isSelected = color === overlay.color;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-label={t(`editor.colors.${name}`)}
              aria-checked={isSelected}
              hitSlop={(sizes.touchTarget - RING_SIZE) / 2}
              onPress={() => onChange({...overlay, color})}
              style={[styles.ring, isSelected && styles.selected]}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
            </Tappable>
          );
        })}
      </View>
      <SegmentedControl
        label={t('editor.textSize')}
        options={SIZE_NAMES.map(value => ({
          value,
          label: t(`editor.sizes.${value}`),
        }))}
        value={sizeName ?? null}
        onChange={name =>
          onChange({...overlay, scale: getTextScale(overlay, name, view)})
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    colors: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
    },
    ring: {
      width: RING_SIZE,
      height: RING_SIZE,
      padding: 2,
      borderWidth: 2,
      borderColor: overlayColors.transparent,
      borderRadius: radius.pill,
    },
    selected: {borderColor: theme.text},
    swatch: {
      flex: 1,
      borderRadius: radius.pill,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: theme.textMuted,
    },
  }),
);
