import {useNavigation} from '@react-navigation/native';

import type {PhotoEdit} from '../../models/media';
import {savePhotoEdit} from '../../services/database/media';
import type {ImageFile} from '../../services/device/types';
import {useAccount} from '../generic/AccountContext';
import type {RootStackParamList, ScreenProps} from '../routes';

type SavePhotoEdit = (
  image: ImageFile,
  photoEdit: PhotoEdit,
  allowExit: () => void,
) => Promise<void>;

/** Returns the function that takes over the editor's output file and leaves the editor. */
export function useSavePhotoEdit({
  original,
  target,
}: RootStackParamList['PhotoEditor']): SavePhotoEdit {
  const navigation = useNavigation<ScreenProps<'PhotoEditor'>['navigation']>();
  const {database, media} = useAccount();

  return async (image, photoEdit, allowExit) => {
    const editedPhoto = await media.importEditedPhoto(
      original.id,
      image,
      photoEdit,
    );
    if (target === 'form') {
      allowExit();
      navigation.popTo('LogSession', {editedPhoto}, {merge: true});
    } else {
      await savePhotoEdit(database, editedPhoto);
      allowExit();
      navigation.goBack();
    }
  };
}
