import type {Transport} from '../../fakeServer/createAdapter';
import type {FakeRequest, FakeResponse} from '../../fakeServer/http';
import {selectItem} from './schedule';

interface Exchange {
  request: FakeRequest;
  response?: FakeResponse;
  resolve: (response: FakeResponse | null) => void;
}

/** Holds each request until the schedule moves it on, even past its timeout or a restart of its sender. */
export class ManualTransport {
  private exchanges: Exchange[] = [];
  private readonly handleRequest: (request: FakeRequest) => FakeResponse;

  constructor(handleRequest: (request: FakeRequest) => FakeResponse) {
    this.handleRequest = handleRequest;
  }

  get isIdle(): boolean {
    return this.exchanges.length === 0;
  }

  readonly sendRequest: Transport = request =>
    new Promise(resolve => this.exchanges.push({request, resolve}));

  /** Lets the server process a request, and holds the response. */
  processRequest(index: number): FakeResponse | null {
    const exchange = selectItem(this.exchanges, index);
    return exchange
      ? (exchange.response ??= this.handleRequest(exchange.request))
      : null;
  }

  /** `response` is null for a lost connection. */
  endExchange(index: number, response: FakeResponse | null): void {
    const exchange = selectItem(this.exchanges, index);
    this.exchanges = this.exchanges.filter(other => other !== exchange);
    exchange?.resolve(response);
  }

  answerRequest(index: number): void {
    this.endExchange(index, this.processRequest(index));
  }
}
