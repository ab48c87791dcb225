import type { ServerLink } from './link';

/** The session is an HttpOnly cookie, which the browser keeps and sends by itself. */
export const serverLink: ServerLink = {
  url: () => location.origin,
  sessionIn: 'cookie',
  readToken: () => Promise.resolve(null),
  keepToken: () => Promise.resolve(),
};
