export { default as AccountDataMenu } from './AccountDataMenu';
export { default as BlockedProfileRow } from './BlockedProfileRow';
export { default as ExportDataRow } from './ExportDataRow';
export { default as ReportForm } from './ReportForm';
export { default as SafetySettings } from './SafetySettings';
