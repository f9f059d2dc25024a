import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  COMPASS_POINTS,
  convertToRadians,
  getCompassPoint,
  getCompassPointDegrees,
} from '../../../models/geo';
import {createThemedStyles} from '../../../stylesheets/ThemeContext';
import {radius, sizes} from '../../../stylesheets/tokens';
import {AppText} from '../../generic/AppText';
import {Tappable} from '../../generic/Tappable';
import {DirectionArrow} from './DirectionArrow';

const DIAL_SIZE = 276;
const POINT_RADIUS = (DIAL_SIZE - sizes.touchTarget) / 2 - 3;

interface CompassInputProps {
  directionDeg: number | null;
  onChange: (directionDeg: number) => void;
}

/** The 16 compass points on a dial, for the direction that wind or swell comes from. */
export function CompassInput({
  directionDeg,
  onChange,
}: CompassInputProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const selectedPoint =
    directionDeg === null ? null : getCompassPoint(directionDeg);
  return (
    <View
      role="radiogroup"
      aria-label={t('conditions.comingFrom')}
      style={styles.dial}>
      <View style={styles.center}>
        {directionDeg !== null && (
          <DirectionArrow directionDeg={directionDeg} size={56} />
        )}
        <AppText variant="label" color="textMuted" isCentered>
          {t('conditions.comingFrom')}
        </AppText>
        <AppText variant="heading">
          {selectedPoint ? t(`compass.${selectedPoint}`) : '–'}
        </AppText>
      </View>
      {COMPASS_POINTS.map(point => {
        const pointDeg = getCompassPointDegrees(point);
        const angle = convertToRadians(pointDeg);
        const isSelected = point === selectedPoint;
        const offset = {
          transform: [
            {translateX: Math.sin(angle) * POINT_RADIUS},
            {translateY: -Math.cos(angle) * POINT_RADIUS},
          ],
        };
        return (
          <Tappable
            key={point}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(pointDeg)}
            style={[styles.point, offset, isSelected && styles.selected]}>
            <AppText
              variant={point.length === 1 ? 'bodyBold' : 'caption'}
              color={isSelected ? 'background' : 'text'}
              maxFontSizeMultiplier={1.2}>
              {t(`compass.${point}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    dial: {
      width: DIAL_SIZE,
      height: DIAL_SIZE,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: theme.surfaceMuted,
    },
    center: {
      width: 176,
      height: 176,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: theme.surface,
    },
    point: {
      position: 'absolute',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    selected: {backgroundColor: theme.text},
  }),
);
