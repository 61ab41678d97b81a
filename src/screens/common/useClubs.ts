import { sortBy } from 'es-toolkit/array';
import { listOf } from '../../lib/rows';
import { useData } from '../../stores/hooks';

/** Oldest first. */
export const useClubs = () =>
  sortBy(listOf(useData(data => data.clubs)), ['createdAt']);
