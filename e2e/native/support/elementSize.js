// Jest runs no layout engine, so these functions estimate sizes from the styles, by flexbox's rules.
// A text counts as one line of narrow characters. `npm run screenshots` measures a real layout.
import { StyleSheet } from 'react-native';
import { SCREEN_METRICS } from './screenMetrics';

const NARROW_CHARACTER_EM = 0.4;
const WIDTH = { size: 'width', minSize: 'minWidth', name: 'Horizontal', edges: ['Left', 'Right'] };
const HEIGHT = { size: 'height', minSize: 'minHeight', name: 'Vertical', edges: ['Top', 'Bottom'] };

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const getMainAxis = (style) => (style.flexDirection?.startsWith('row') ? WIDTH : HEIGHT);

function getStyle({ props, parent }) {
  if (parent?.type !== 'RCTScrollView') {
    return StyleSheet.flatten([props.style]);
  }
  // The preset's ScrollView does not pass these styles on to its content container.
  const { horizontal, contentContainerStyle } = parent.props;
  return StyleSheet.flatten([horizontal && { flexDirection: 'row' }, contentContainerStyle]);
}

/** Returns the total of `property`, 'padding' or 'margin', at both edges of `axis`. */
function sumEdges(style, property, axis) {
  const defaultValue = style[property + axis.name] ?? style[property] ?? 0;
  const values = axis.edges.map((edge) => style[property + edge] ?? defaultValue);
  return sumValues(values.filter(Number.isFinite));
}

function listFlowChildren({ children }) {
  return children.filter((child) => child.props && getStyle(child).position !== 'absolute');
}

function getTextSize({ children }, { fontSize = 0, lineHeight = fontSize }, axis) {
  const text = children.filter((child) => typeof child === 'string').join('');
  return axis === HEIGHT ? lineHeight : text.length * fontSize * NARROW_CHARACTER_EM;
}

function getChildrenSize(children, parentStyle, axis) {
  const sizes = children.map(
    (child) => getIntrinsicSize(child, axis) + sumEdges(getStyle(child), 'margin', axis),
  );
  return getMainAxis(parentStyle) === axis
    ? sumValues(sizes) + (parentStyle.gap ?? 0) * Math.max(0, sizes.length - 1)
    : Math.max(0, ...sizes);
}

/** Returns the size that `element` takes from its own style and content. */
function getIntrinsicSize(element, axis) {
  const style = getStyle(element);
  if (Number.isFinite(style[axis.size])) {
    return Math.max(style[axis.size], style[axis.minSize] ?? 0);
  }
  const contentSize = ['Text', 'TextInput'].includes(element.type)
    ? getTextSize(element, style, axis)
    : getChildrenSize(listFlowChildren(element), style, axis);
  return Math.max(contentSize + sumEdges(style, 'padding', axis), style[axis.minSize] ?? 0);
}

function canGrow(element) {
  const { flex, flexGrow = flex } = getStyle(element);
  return flexGrow > 0;
}

/** Returns the size that `element` takes from its parent: by stretching, growing or a percentage. */
function getExtrinsicSize(element, axis) {
  const { parent } = element;
  const style = getStyle(element);
  const parentStyle = getStyle(parent);
  const getAvailableSize = () => getSize(parent, axis) - sumEdges(parentStyle, 'padding', axis);

  if (style[axis.size]?.endsWith('%')) {
    return (getAvailableSize() * parseFloat(style[axis.size])) / 100;
  }
  if (style.position === 'absolute') {
    const offsets = axis.edges.map((edge) => style[edge.toLowerCase()] ?? style.inset);
    return offsets.every(Number.isFinite) ? getSize(parent, axis) - sumValues(offsets) : 0;
  }
  if (getMainAxis(parentStyle) !== axis) {
    const isStretched = (style.alignSelf ?? parentStyle.alignItems ?? 'stretch') === 'stretch';
    return isStretched ? getAvailableSize() - sumEdges(style, 'margin', axis) : 0;
  }
  if (!canGrow(element)) {
    return 0;
  }
  const siblings = listFlowChildren(parent);
  const freeSize = Math.max(0, getAvailableSize() - getChildrenSize(siblings, parentStyle, axis));
  return getIntrinsicSize(element, axis) + freeSize / siblings.filter(canGrow).length;
}

function getSize(element, axis) {
  if (!element.parent) {
    return SCREEN_METRICS.frame[axis.size];
  }
  const style = getStyle(element);
  const extrinsicSize = Number.isFinite(style[axis.size]) ? 0 : getExtrinsicSize(element, axis);
  return extrinsicSize > 0
    ? Math.max(extrinsicSize, style[axis.minSize] ?? 0)
    : getIntrinsicSize(element, axis);
}

/** Returns the `{ width, height }` of a host element, in points. */
export function estimateSize(element) {
  return { width: getSize(element, WIDTH), height: getSize(element, HEIGHT) };
}
