import { API_PREFIX, COMPANY_HEADER, field, refusal } from '@cloud-hr/contract/core';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { Caller, PublicScope } from './scope';

const SESSION_COOKIE = 'cloud_hr_session';

/** The longest that browsers allow. The server decides when the session itself ends. */
const COOKIE_SECONDS = 400 * 86_400;

const foreignOrigin = refusal(
  'foreignOrigin',
  ({ appUrl }: { appUrl: string }) => ({ id: `Buka Cloud HR di ${appUrl}.`, en: `Open Cloud HR at ${appUrl}.` }),
  { status: 403 },
);

export function headerOf({ headers }: Caller, name: string): string | undefined {
  return headers[name]?.toString();
}

/** A browser attaches its cookie to any page's request, so only our own pages may use or receive it. */
function checkOrigin({ caller, services }: PublicScope): void {
  const appUrl = new URL(services.settings.APP_URL).origin;
  const origin = headerOf(caller, 'origin');
  if (origin !== undefined && origin !== appUrl) throw foreignOrigin({ appUrl });
}

export function bearerOf(caller: Caller): string | undefined {
  return headerOf(caller, 'authorization')?.match(/^Bearer (.+)$/i)?.[1];
}

export function tokenOf(scope: PublicScope): string | undefined {
  const bearer = bearerOf(scope.caller);
  if (bearer) return bearer;
  const cookie = parseCookie(headerOf(scope.caller, 'cookie') ?? '')[SESSION_COOKIE];
  if (cookie) checkOrigin(scope);
  return cookie;
}

export function companyIdOf(caller: Caller): string | null {
  return field.id.safeParse(headerOf(caller, COMPANY_HEADER)).data ?? null;
}

/** Null removes the cookie. */
export function setSessionCookie(scope: PublicScope, token: string | null): void {
  if (token) checkOrigin(scope);
  const cookie = stringifySetCookie({
    name: SESSION_COOKIE,
    value: token ?? '',
    maxAge: token ? COOKIE_SECONDS : 0,
    path: API_PREFIX,
    httpOnly: true,
    sameSite: 'strict',
    secure: scope.services.settings.APP_URL.startsWith('https:'),
  });
  scope.caller.setHeader('set-cookie', cookie);
}
