import {
  listCustomSpots,
  type SpotWithCount,
} from '../../services/database/spots';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';

export function useCustomSpots(): SpotWithCount[] | undefined {
  return useDatabaseQuery({
    key: ['customSpots'],
    entities: ['spot', 'session'],
    read: listCustomSpots,
  });
}
