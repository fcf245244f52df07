import en from './localization/en.json' with { type: 'json' };
import es from './localization/es.json' with { type: 'json' };

/** The `validation` translations, by locale. The app and the server both load them. */
export const VALIDATION_MESSAGES = { en, es };

function describeIssue(issue) {
  const isArray = issue.origin === 'array';
  switch (issue.code) {
    case 'custom':
      return issue.params ?? { messageKey: 'invalid' };
    case 'too_small':
      return { messageKey: isArray ? 'tooFewItems' : 'tooSmall', min: issue.minimum };
    case 'too_big':
      return { messageKey: isArray ? 'tooManyItems' : 'tooLarge', max: issue.maximum };
    case 'invalid_value':
      return { messageKey: 'invalidChoice', choices: issue.values.join(', ') };
    default:
      return { messageKey: issue.input === undefined ? 'required' : 'invalid' };
  }
}

/** Returns a zod error map that words each issue with the i18next function `t`. */
export function createErrorMap(t) {
  return (issue) => {
    const { messageKey, ...values } = describeIssue(issue);
    return t(`validation.${messageKey}`, values);
  };
}

/** Returns the options with which `refine` reports the translation `validation.<messageKey>`. */
export function withMessage(messageKey, values) {
  return { params: { messageKey, ...values } };
}
