import { refusals, type Operation } from '@cloud-hr/contract/core';
import { StandardBracketNotationSerializer } from '@orpc/openapi-client/standard';
import type { FastifyRequest } from 'fastify';
import { MultipartBody } from './multipart';
import { textReader } from './text-input';

/** Reads `ids[0]=a` and `filter[name]=b` as the contract's client writes them. */
const brackets = new StandardBracketNotationSerializer();

function valuesOf(sent: URLSearchParams | MultipartBody): unknown {
  try {
    return brackets.deserialize(sent instanceof MultipartBody ? sent.fields : [...sent]);
  } catch {
    throw refusals.malformed();
  }
}

const queryOf = ({ url }: FastifyRequest) => new URLSearchParams(/\?.*/.exec(url)?.[0]);

/** Gives the function that gathers an operation's input from a request's path, and its query or body. */
export function requestReader({ route, input }: Operation): (request: FastifyRequest) => unknown {
  const fromText = textReader(input);
  const hasParameters = route.includes('{');
  return (request) => {
    const sent = request.method === 'GET' ? queryOf(request) : request.body;
    const isText = sent instanceof URLSearchParams || sent instanceof MultipartBody;
    const given = isText ? valuesOf(sent) : sent;
    if (!hasParameters) return isText ? fromText(given) : given;
    const isRecord = typeof given === 'object' && !Array.isArray(given);
    return fromText({ ...(isRecord && given), ...(request.params as object) });
  };
}
