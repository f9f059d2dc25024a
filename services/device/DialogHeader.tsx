import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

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
        <Text style={[styles.text, {color: colors.text}]}>{labels.cancel}</Text>
      </Pressable>
      <Text
        numberOfLines={1}
        style={[styles.text, styles.bold, {color: colors.text}]}>
        {labels.title}
      </Text>
      <Pressable role="button" onPress={onConfirm} style={styles.button}>
        <Text style={[styles.text, styles.bold, {color: colors.accent}]}>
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
  bold: {fontFamily: 'DMSans-Bold'},
});
