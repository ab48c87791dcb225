import app from '../app.json';

// Expo takes its entry from package.json, so the stand-ins get a tiny project of their own around the same routes.
export default { name: app.expo.name, slug: app.expo.slug, scheme: app.expo.scheme, web: { output: 'single' } };
