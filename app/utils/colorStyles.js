import { StyleSheet } from 'react-native';

const stylesByKey = {};

/** A registered style is resolved once, and an inline one at every render of every row. */
export function getColorStyle(property, color) {
  return (stylesByKey[property + color] ??= StyleSheet.create({ style: { [property]: color } }).style);
}
