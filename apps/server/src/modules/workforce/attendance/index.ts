export { attendanceModule } from './routes.ts';
