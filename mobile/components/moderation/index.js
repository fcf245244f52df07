export { default as AuditLog } from './AuditLog';
export { default as AuditLogEntry } from './AuditLogEntry';
export { default as DecisionSheet } from './DecisionSheet';
export { default as ReporterCard } from './ReporterCard';
export { default as ReportList } from './ReportList';
export { default as SnapshotCard } from './SnapshotCard';
export { default as VouchChain } from './VouchChain';
