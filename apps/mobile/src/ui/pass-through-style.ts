import { StyleSheet } from 'react-native';

/** For overlays: only their children receive presses. react-native-web supports `box-none` only in compiled styles. */
export const PASS_THROUGH_STYLE = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } }).overlay;
