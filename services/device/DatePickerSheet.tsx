import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';

import {DialogHeader} from './DialogHeader';
import type {DatePickerProps} from './types';

interface DatePickerSheetProps extends Pick<
  DatePickerProps,
  'labels' | 'colors' | 'onCancel'
> {
  onConfirm: () => void;
  children: ReactNode;
}

/** The bottom sheet around an inline picker. */
export function DatePickerSheet({
  children,
  ...headerProps
}: DatePickerSheetProps): ReactElement {
  const {colors, onCancel} = headerProps;
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={styles.backdrop}
        onPress={onCancel}
      />
      <View
        style={[
          styles.sheet,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ]}>
        <DialogHeader {...headerProps} />
        <View style={styles.content}>{children}</View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'black',
    opacity: 0.45,
  },
  // The border is the only edge of a black sheet over a black screen.
  sheet: {
    marginTop: 'auto',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  content: {alignItems: 'center', paddingBottom: 40},
});
