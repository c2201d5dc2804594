import { openDefectsOf } from '../../../domain/report';
import { useLogbook } from '../../../store/hooks';

export function useOpenDefectCount(): number {
  return useLogbook(state => state.openReports.flatMap(openDefectsOf).length);
}
