import type {ReactElement} from 'react';
import {StyleSheet, Text, View, type ViewStyle} from 'react-native';

import type {Overlay} from '../../models/media';
import {breakIntoLines} from '../../models/overlayText';
import {overlayColors} from '../../stylesheets/themes';
import {fonts} from '../../stylesheets/tokens';
import {isStickerId, STICKERS} from './stickers';

const LINE_HEIGHT = 1.24;
/** In multiples of the font size; more than the widest letter or emoji. */
const MAX_CHARACTER_WIDTH = 1.5;

/**
 * Returns the style of a box around the frame's origin that centers the content
 * and is too wide to wrap it. A transform then moves the box into position.
 */
export function getAnchorStyle(overlay: Overlay, size: number): ViewStyle {
  const lines = overlay.type === 'text' ? breakIntoLines(overlay.value) : [''];
  const maxLineLength = Math.max(...lines.map(line => line.length));
  const width = (maxLineLength + 1) * MAX_CHARACTER_WIDTH * size;
  const height = (lines.length + 1) * LINE_HEIGHT * size;
  return {
    position: 'absolute',
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

interface OverlayContentProps {
  overlay: Overlay;
  /** A sticker's side or a text's font size, in points. */
  size: number;
}

export function OverlayContent({
  overlay: {type, value, color},
  size,
}: OverlayContentProps): ReactElement {
  if (type === 'sticker') {
    // An edit from a newer version of the app can name a sticker that this one lacks.
    const Sticker = isStickerId(value) ? STICKERS[value] : null;
    return (
      <View style={{width: size, height: size}}>
        {Sticker && <Sticker width={size} height={size} />}
      </View>
    );
  }
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        {
          color,
          fontSize: size,
          lineHeight: size * LINE_HEIGHT,
          paddingHorizontal: size * 0.15,
          textShadowColor: overlayColors.scrim,
          textShadowRadius: size * 0.1,
          textShadowOffset: {width: 0, height: size * 0.03},
        },
      ]}>
      {breakIntoLines(value).join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: fonts.display,
    textAlign: 'center',
  },
});
