import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {sizes} from '../../stylesheets/tokens';
import {useDeviceServices} from './DeviceServicesContext';
import {STAR_VALUES, StarIcon} from './StarRating';
import {Tappable} from './Tappable';

function SpringingStar({isFilled}: {isFilled: boolean}): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isFilled) {
      scale.set(
        withSequence(
          withTiming(1.22, {duration: 90}),
          withSpring(1, {duration: 320, dampingRatio: 0.5}),
        ),
      );
    }
  }, [isFilled, scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  return (
    <Animated.View style={animatedStyle}>
      <StarIcon isFilled={isFilled} size={44} />
    </Animated.View>
  );
}

interface StarInputProps {
  stars: number | null;
  onChange: (stars: number) => void;
}

export function StarInput({stars, onChange}: StarInputProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useDeviceServices();
  return (
    <View role="radiogroup" aria-label={t('common.rating')} style={styles.row}>
      {STAR_VALUES.map(value => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === stars}
          aria-label={t('common.stars', {count: value})}
          onPress={() => {
            haptics.playSelection();
            onChange(value);
          }}
          style={styles.star}>
          <SpringingStar isFilled={stars !== null && value <= stars} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  star: {
    flex: 1,
    maxWidth: sizes.ratingStar + 4,
    height: sizes.ratingStar,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
