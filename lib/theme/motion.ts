import type { WithSpringConfig } from "react-native-reanimated"

/** Reanimated skips springs by default when the system asks for reduced motion. */
export const SHORT_SPRING: WithSpringConfig = { mass: 0.6, stiffness: 520, damping: 26 }

export const BOUNCY_SPRING: WithSpringConfig = { mass: 0.6, stiffness: 520, damping: 14 }
