import { format } from 'node:util';
import { i18n } from '@stoopside/mobile/localization/i18n';
import { configure } from '@testing-library/react-native';

const IGNORED_MESSAGES = [
  // The app talks to a real server, whose responses and events arrive outside act().
  /not wrapped in act|not configured to support act/,
  // @gluestack-ui/toast renders React Native's own SafeAreaView.
  /SafeAreaView has been deprecated/,
];

let problems = [];

function recordProblem(...values) {
  const message = format(...values);
  if (!IGNORED_MESSAGES.some((pattern) => pattern.test(message))) {
    problems.push(message);
  }
}

Object.assign(console, { warn: recordProblem, error: recordProblem });
i18n.options.saveMissing = true;
i18n.on('missingKey', (languages, namespace, key) => recordProblem(`Missing translation "${key}"`));
configure({ asyncUtilTimeout: 15_000 });

afterEach(() => {
  const testProblems = problems;
  problems = [];
  if (testProblems.length > 0) {
    throw new Error(`The test logged:\n${testProblems.join('\n')}`);
  }
});
