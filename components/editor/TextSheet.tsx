import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  MAX_OVERLAY_TEXT_LENGTH,
  normalizeOverlayText,
} from '../../models/overlayText';
import {BottomSheet} from '../generic/BottomSheet';
import {Button} from '../generic/Button';
import {TextField} from '../generic/TextField';

interface TextSheetProps {
  /** Empty for a new text. */
  initialText: string;
  /** Closing the sheet by any means submits, so typed text is never lost. */
  onSubmit: (text: string) => void;
}

/** Open for as long as it is mounted. */
export function TextSheet({
  initialText,
  onSubmit,
}: TextSheetProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const submitText = (): void => onSubmit(normalizeOverlayText(text));
  return (
    <BottomSheet
      isOpen
      title={t(initialText ? 'editor.editTextTitle' : 'editor.addTextTitle')}
      onClose={submitText}>
      <TextField
        autoFocus
        isLabelHidden
        label={t('editor.textField')}
        placeholder={t('editor.textPlaceholder')}
        maxLength={MAX_OVERLAY_TEXT_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={t('common.done')} onPress={submitText} />
    </BottomSheet>
  );
}
