import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  // Makes drizzle-kit write migrations.js, which bundles the SQL for a phone.
  driver: 'expo',
  schema: './src/infrastructure/database/schema.ts',
  out: './drizzle/migrations',
});
