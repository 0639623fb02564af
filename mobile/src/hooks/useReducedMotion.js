import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the user has asked the system for less motion. Known before anything has to move. */
export const useReducedMotion = create(() => false);

const follow = (isReduced) => useReducedMotion.setState(isReduced);
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
