// Only the bottom sheet animates. Gesture Handler looks for this library, and does without it.
export {};
