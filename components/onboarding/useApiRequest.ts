import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError} from '../../services/api/errors';
import {useSaveAction} from '../generic/useSaveAction';
import {describeApiError} from './describeApiError';

export interface ApiRequest {
  isPending: boolean;
  error: ApiError | null;
  errorMessage: string | null;
  clearError: () => void;
  /** Ignores a call while another is running. An `ApiError` ends up in `error`. */
  runRequest: (send: () => Promise<unknown>) => Promise<void>;
}

export function useApiRequest(): ApiRequest {
  const {t} = useTranslation();
  const {isSaving, runSave} = useSaveAction();
  const [error, setError] = useState<ApiError | null>(null);
  return {
    isPending: isSaving,
    error,
    errorMessage: error && describeApiError(t, error),
    clearError: () => setError(null),
    runRequest: send =>
      runSave(async () => {
        setError(null);
        try {
          await send();
        } catch (rejection) {
          if (!(rejection instanceof ApiError)) {
            throw rejection;
          }
          setError(rejection);
        }
      }),
  };
}
