import type {Media} from '../../models/media';
import {getOriginalId} from '../../models/mediaDraft';
import {retryUpload} from '../../services/database/uploads';
import {useAccount} from '../generic/AccountContext';
import {useSaveAction} from '../generic/useSaveAction';

export function useRetryUpload(media: Media): () => void {
  const {database} = useAccount();
  const {runWrite} = useSaveAction();
  return () => runWrite(() => retryUpload(database, getOriginalId(media)));
}
