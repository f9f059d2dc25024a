import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {overlayColors} from '../../stylesheets/themes';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {formatVideoDuration} from './formatVideoDuration';

/** Marks a large picture as a video that a tap plays. */
export function PlayMark({durationS}: {durationS: number}): ReactElement {
  return (
    <View style={styles.mark}>
      <Play
        size={sizes.icon}
        color={overlayColors.text}
        fill={overlayColors.text}
      />
      <AppText variant="bodyBold" style={styles.duration}>
        {formatVideoDuration(durationS)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: overlayColors.ink,
  },
  duration: {color: overlayColors.text},
});
