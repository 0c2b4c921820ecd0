export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  JWT_SECRET: 'test-secret-with-at-least-32-characters',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'no-reply@example.com',
  PUBLIC_URL: 'https://manager.example.com',
  STORAGE_DIRECTORY: 'unused',
  COMPANY_CREATOR_EMAILS: '*',
};
