import { useLogbook } from '../../../store/hooks';

export function useOpenDefectCount(): number {
  return useLogbook(state => state.openDefects);
}
