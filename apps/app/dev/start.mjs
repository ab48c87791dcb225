import { cpSync } from 'node:fs';
import '../web/add-map-files.mjs';

// Expo refuses a public folder that is outside its project, or a link to one.
cpSync(new URL('../public', import.meta.url), new URL('public', import.meta.url), { recursive: true });
await import('../expo.mjs');
