export { default as AccountDataMenu } from './AccountDataMenu';
export { default as ExportDataRow } from './ExportDataRow';
export { default as SafetySettings } from './SafetySettings';
