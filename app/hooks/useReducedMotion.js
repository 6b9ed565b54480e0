import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create((setState) => {
  const setIsReduced = (isReduced) => setState({ isReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return { isReduced: true };
});

/** True until the system's setting is known. */
export function useReducedMotion() {
  return useMotionStore((state) => state.isReduced);
}
