export { listAuditEvents } from './audit-events.ts';
export { auditModule } from './routes.ts';
