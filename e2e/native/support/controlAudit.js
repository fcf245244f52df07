import { MIN_TARGET_SIZE } from '@stoopside/mobile/styles/theme';
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { estimateSize } from './elementSize';

const isTextField = ({ type }) => type === 'TextInput';
const isPressable = ({ props }) =>
  Boolean(props.onClick ?? props.onPress) && props.accessible !== false;

function getAccessibleName(node) {
  if (typeof node === 'string') {
    // Icon glyphs are private-use characters, which a screen reader cannot announce.
    return node.replace(/\p{Co}/gu, '');
  }
  const { props, children } = node;
  const label = props['aria-label'] ?? props.accessibilityLabel;
  return props['aria-hidden'] ? '' : (label ?? children.map(getAccessibleName).join(' ')).trim();
}

/** Returns a message for each of a role, a label and a 44 pt target that `control` lacks. */
export function listControlViolations(control) {
  const { role, accessibilityRole = role } = control.props;
  const name = getAccessibleName(control);
  const { width, height } = estimateSize(control);
  const isLargeEnough = Math.min(width, height) >= MIN_TARGET_SIZE;

  return [
    !accessibilityRole && !isTextField(control) && `The control "${name}" has no role`,
    !name && `A ${width} × ${height} control has no label`,
    !isLargeEnough && `The control "${name}" is only ${width} × ${height}`,
  ].filter(Boolean);
}

/** Returns the violations of every pressable and text field that a screen reader can reach. */
export function listScreenViolations() {
  const controls = screen.container
    .queryAll((element) => isPressable(element) || isTextField(element))
    .filter((element) => !isHiddenFromAccessibility(element));
  return controls.length > 0
    ? controls.flatMap(listControlViolations)
    : ['The screen has no control'];
}
