/** What a phone reports of a long scroll view. */
export function scrollEvent(y: number) {
  return {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 1e7 },
      layoutMeasurement: { height: 900 },
    },
  };
}
