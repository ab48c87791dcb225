import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
// Before any journey, so that its mocks and its clean-up apply to them all.
import 'expo-router/testing-library';

jest.mock('../src/services/files/readLocalFile', () => ({
  readLocalFile: async (_uri, name, type) => new globalThis.File(['selfie'], name, { type }),
}));

// Every test file loads the whole app anew, so the journeys share this one. Run one with `-t clock`.
for (const file of readdirSync(join(__dirname, 'journeys'))) {
  describe(parse(file).name, () => void jest.requireActual(`./journeys/${file}`));
}
