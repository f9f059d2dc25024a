import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Button} from './Button';
import {SheetPanel} from './SheetPanel';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirmation requires a ConfirmationProvider');
  }
  return requestConfirmation;
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: ConfirmationRequest): ReactElement {
  const {t} = useTranslation();
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        resolve(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [resolve]);

  return (
    <View role="alertdialog" aria-modal style={StyleSheet.absoluteFill}>
      <SheetPanel title={title} onClose={() => resolve(false)}>
        <AppText color="textMuted">{message}</AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolve(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => resolve(false)}
        />
      </SheetPanel>
    </View>
  );
}

/** Draws confirmations as an overlay, since iOS drops a Modal that opens while another closes. */
export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    async options => {
      Keyboard.dismiss();
      const isConfirmed = await new Promise<boolean>(resolve =>
        setRequest({...options, resolve}),
      );
      setRequest(null);
      return isConfirmed;
    },
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View
        aria-hidden={request !== null}
        // Flattening would reparent every native screen when aria-hidden changes.
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {request && <ConfirmationSheet {...request} />}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
