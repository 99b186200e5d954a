import { radii } from '@table-tennis/theme';
import { StyleSheet } from 'react-native';

const POINTED_CORNER_RADIUS = 6;

/** A message's bottom corner on its sender's side is pointed. */
export const bubbleStyles = StyleSheet.create({
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderWidth: 1, borderRadius: radii.card },
  own: { borderBottomRightRadius: POINTED_CORNER_RADIUS },
  received: { borderBottomLeftRadius: POINTED_CORNER_RADIUS },
});
