/**
 * The only file that Jest runs. Jest would load and warm up the whole app again for each file, which takes longer than
 * the tests do. Each suite still gets its own server and database.
 */
import { readdirSync } from 'node:fs';
import { server } from './support/remote-server.ts';

const SUITE_FILE_SUFFIX = '.test.tsx';

for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith(SUITE_FILE_SUFFIX))) {
  describe(fileName.replace(SUITE_FILE_SUFFIX, ':'), () => {
    beforeAll(async () => {
      globalThis.testEnvironment.apiUrl = await server.start();
    });
    afterAll(() => server.stop());
    jest.requireActual(`./${fileName}`);
  });
}
