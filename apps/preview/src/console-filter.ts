/**
 * Drops React's warning about `isTransitionEnabled`. react-native-wagmi-charts forwards this documented option to its
 * SVG path, which is a DOM element only in the browser.
 */
export function filterChartPropWarning(): void {
  const logError = console.error;
  console.error = (...parameters: unknown[]) => {
    if (!parameters.includes('isTransitionEnabled')) {
      logError(...parameters);
    }
  };
}
