import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {SessionFormValues} from '../../../models/sessionDraft';
import {countCharacters} from '../../../models/text';
import {LIMITS} from '../../../models/validation';
import {TextField} from '../../generic/TextField';

export function NotesField(): ReactElement {
  const {t} = useTranslation();
  const {field} = useController<SessionFormValues, 'notes'>({name: 'notes'});
  const length = countCharacters(field.value);
  const {max} = LIMITS.notes;
  // There is no maxLength, which would cut pasted text without a word.
  return (
    <TextField
      ref={field.ref}
      label={t('session.notes')}
      placeholder={t('session.notesPlaceholder')}
      multiline
      scrollEnabled={false}
      value={field.value}
      onChangeText={field.onChange}
      error={length > max ? t('session.errors.notes', {length, max}) : null}
    />
  );
}
