import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

/** Keeps both buttons and the title on the screen at large text sizes. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface DialogHeaderProps {
  labels: {title: string; confirm: string; cancel: string};
  colors: {text: string; accent: string};
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogHeader({
  labels,
  colors,
  onConfirm,
  onCancel,
}: DialogHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Pressable role="button" onPress={onCancel} style={styles.button}>
        <Text
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.text, {color: colors.text}]}>
          {labels.cancel}
        </Text>
      </Pressable>
      <Text
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={[styles.text, styles.bold, styles.title, {color: colors.text}]}>
        {labels.title}
      </Text>
      <Pressable role="button" onPress={onConfirm} style={styles.button}>
        <Text
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.text, styles.bold, {color: colors.accent}]}>
          {labels.confirm}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {padding: 16},
  text: {fontFamily: 'DMSans-Regular', fontSize: 16},
  title: {flexShrink: 1, textAlign: 'center'},
  bold: {fontFamily: 'DMSans-Bold'},
});
