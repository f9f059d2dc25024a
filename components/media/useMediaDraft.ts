import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

import {
  addEditToDraft,
  addToDraft,
  applyMediaDraft,
  getOriginalId,
  removeFromDraft,
  type Attachment,
  type MediaDraft,
} from '../../models/mediaDraft';
import {listSessionMedia} from '../../services/database/media';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import type {ScreenProps} from '../routes';

type FormScreen = ScreenProps<'LogSession'>;

export interface MediaDraftProps {
  /** Absent for a new session. */
  sessionId?: string;
  value: MediaDraft;
  onChange: (value: MediaDraft) => void;
}

export interface MediaDraftEditor {
  /** Originals and edits, stored and added. */
  items: Attachment[];
  addItems: (items: Attachment[]) => void;
  removeItem: (item: Attachment) => void;
  restoreOriginal: (edit: Attachment) => void;
}

/** Applies the form's media changes, including an edit that the Photo Editor hands back. */
export function useMediaDraft({
  sessionId,
  value,
  onChange,
}: MediaDraftProps): MediaDraftEditor {
  const navigation = useNavigation<FormScreen['navigation']>();
  const editedPhoto = useRoute<FormScreen['route']>().params?.editedPhoto;
  const storedItems =
    useDatabaseQuery({
      key: ['sessionMedia', sessionId],
      entities: ['media'],
      read: async database =>
        sessionId === undefined ? [] : listSessionMedia(database, sessionId),
    }) ?? [];
  // An import ends several renders after it began.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);

  const receiveEdit = useEffectEvent((edit: Attachment) => {
    onChange(addEditToDraft(storedItems, value, edit));
    navigation.setParams({editedPhoto: undefined});
  });
  useEffect(() => {
    if (editedPhoto) {
      receiveEdit(editedPhoto);
    }
  }, [editedPhoto]);

  return {
    items: applyMediaDraft(storedItems, value),
    addItems: items => onChange(addToDraft(latestValue.current, items)),
    removeItem: item =>
      onChange(
        removeFromDraft(
          storedItems,
          value,
          other => getOriginalId(other) === getOriginalId(item),
        ),
      ),
    restoreOriginal: edit =>
      onChange(
        removeFromDraft(
          storedItems,
          value,
          other => other.editedFromId === getOriginalId(edit),
        ),
      ),
  };
}
