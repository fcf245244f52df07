// Emulates the system text size, which react-native-web fixes at 1.
import { Dimensions } from 'react-native';
import { settings } from './settings';

const fontScale = Number(settings.fontScale);

// Text styles reach the page as style sheet rules. Icon sizes are inline, and do not scale on a phone.
const insertRule = CSSStyleSheet.prototype.insertRule;
CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
  const scaledRule = rule.replace(
    /(font-size|line-height):([\d.]+px)/g,
    `$1:calc($2 * ${fontScale})`,
  );
  return insertRule.call(this, scaledRule, index);
};

Dimensions.get('window').fontScale = fontScale;
// Registered before any component's listener, so they all read the emulated value.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});
