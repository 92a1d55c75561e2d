import { defineConfig } from '@hey-api/openapi-ts';

// Forms validate with the rules that the server declares.
export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/api/generated/schemas', entryFile: false },
  logs: { file: false },
  plugins: [{ name: 'zod', requests: false, responses: false, dates: { offset: true } }],
});
