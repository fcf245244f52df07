import { format } from 'node:util';
import { i18n } from '@stoopside/mobile/localization/i18n';

// @gluestack-ui/toast renders React Native's own SafeAreaView, and has no option to avoid it.
const IGNORED_MESSAGE_PATTERN = /^SafeAreaView has been deprecated/;

let problems = [];

function recordProblem(...values) {
  const message = format(...values);
  if (!IGNORED_MESSAGE_PATTERN.test(message)) {
    problems.push(message);
  }
}

Object.assign(console, { warn: recordProblem, error: recordProblem });
i18n.options.saveMissing = true;
i18n.on('missingKey', (languages, namespace, key) => recordProblem(`Missing translation "${key}"`));

afterEach(() => {
  const testProblems = problems;
  problems = [];
  if (testProblems.length > 0) {
    throw new Error(`The test logged:\n${testProblems.join('\n')}`);
  }
});
