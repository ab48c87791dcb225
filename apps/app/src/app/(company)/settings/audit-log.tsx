export { AuditLogScreen as default } from '#screens/audit/AuditLogScreen';
