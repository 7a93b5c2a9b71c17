import type {ErrorBody, ErrorCode} from '../../src/api/types';
import {encodeResponse, RouteError} from './http';
import type {FakeRequest, FakeResponse} from './http';

/** A string must equal, and a pattern must match, the method and path: `POST /tickets`. */
export type RequestMatcher =
  string | RegExp | ((request: FakeRequest) => boolean);

/** Resolves null for a lost connection. `runRoute` applies the request to the server's state. */
type Interceptor = (
  runRoute: () => FakeResponse,
  request: FakeRequest,
) => FakeResponse | null | Promise<FakeResponse | null>;

interface Delay {
  /** Resolves when a matching request has arrived. */
  arrival: Promise<void>;
  release: () => void;
}

interface Fault {
  matcher: RequestMatcher;
  interceptor: Interceptor;
  remainingCount: number;
}

export function matchesRequest(
  matcher: RequestMatcher,
  request: FakeRequest,
): boolean {
  if (typeof matcher === 'function') {
    return matcher(request);
  }
  const requestLine = `${request.method} ${request.path}`;
  return typeof matcher === 'string'
    ? matcher === requestLine
    : matcher.test(requestLine);
}

/** Each fault applies to the next `count` matching requests. `Infinity` lasts until `clearFaults`. */
export class FaultInjector {
  private faults: Fault[] = [];

  interceptRequest(
    matcher: RequestMatcher,
    interceptor: Interceptor,
    count = 1,
  ): void {
    this.faults.push({matcher, interceptor, remainingCount: count});
  }

  /** Answers with an HTML page, as a proxy or a captive portal does. */
  failRequest(matcher: RequestMatcher, status: number, count = 1): void {
    this.interceptRequest(
      matcher,
      () => ({status, body: '<html></html>'}),
      count,
    );
  }

  refuseRequest(
    matcher: RequestMatcher,
    error: ErrorCode | Omit<ErrorBody, 'message'>,
    count = 1,
  ): void {
    const {response} =
      typeof error === 'string'
        ? new RouteError(error)
        : new RouteError(error.code, error);
    this.interceptRequest(matcher, () => response, count);
  }

  dropRequest(matcher: RequestMatcher, count = 1): void {
    this.interceptRequest(matcher, () => null, count);
  }

  /** Applies the request, then loses the connection. */
  dropResponse(matcher: RequestMatcher, count = 1): void {
    this.interceptRequest(
      matcher,
      runRoute => {
        runRoute();
        return null;
      },
      count,
    );
  }

  /** Applies the next matching request only after `release`. */
  delayRequest(matcher: RequestMatcher): Delay {
    return this.addDelay(matcher, (runRoute, released) =>
      released.then(runRoute),
    );
  }

  /** Applies the next matching request at once, and answers after `release`. */
  delayResponse(matcher: RequestMatcher): Delay {
    return this.addDelay(matcher, (runRoute, released) => {
      const response = runRoute();
      return released.then(() => response);
    });
  }

  clearFaults(): void {
    this.faults = [];
  }

  async applyFaults(
    request: FakeRequest,
    runRoute: () => FakeResponse,
  ): Promise<FakeResponse | null> {
    const fault = this.faults.find(
      ({matcher, remainingCount}) =>
        remainingCount > 0 && matchesRequest(matcher, request),
    );
    if (!fault) {
      return runRoute();
    }
    fault.remainingCount -= 1;
    const response = await fault.interceptor(runRoute, request);
    return response && encodeResponse(response);
  }

  private addDelay(
    matcher: RequestMatcher,
    respond: (
      runRoute: () => FakeResponse,
      released: Promise<void>,
    ) => Promise<FakeResponse>,
  ): Delay {
    let release!: () => void;
    const released = new Promise<void>(resolve => {
      release = resolve;
    });
    const arrival = new Promise<void>(resolve => {
      this.interceptRequest(matcher, runRoute => {
        resolve();
        return respond(runRoute, released);
      });
    });
    return {arrival, release};
  }
}
