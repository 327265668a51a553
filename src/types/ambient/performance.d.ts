/** React Native provides this global, but its type definitions omit it. */
declare const performance: { now(): number };
