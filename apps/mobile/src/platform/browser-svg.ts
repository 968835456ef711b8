// Stands in for react-native-svg in the web app. A browser draws these itself, and that
// library wraps each shape in a class with touch handling, which no drawing here needs.
import { createElement, type SVGProps } from 'react';

/** Icons pass a `testID`, which is no attribute of an element. */
export const Svg = ({ testID, ...props }: SVGProps<SVGSVGElement> & { testID?: string }) =>
  createElement('svg', props);
export { Svg as default };

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Text = 'text';
