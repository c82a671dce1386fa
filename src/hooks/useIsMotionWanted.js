import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** False when the device asks for less motion. */
export function useIsMotionWanted() {
  const { data: isReduced } = useQuery({
    queryKey: ['reducedMotion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    networkMode: 'always',
  });
  return isReduced === false;
}
