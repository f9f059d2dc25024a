import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Modal, Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {SheetPanel} from './SheetPanel';

interface BottomSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Runs once the sheet is gone. iOS cannot present a picker or another sheet before then. */
  onClosed?: () => void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  isOpen,
  onClose,
  onClosed,
  children,
}: BottomSheetProps): ReactElement {
  const wasOpen = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    // Android's Modal has no onDismiss event.
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) {
      reportClosed();
    }
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <SheetPanel title={title} onClose={onClose}>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
