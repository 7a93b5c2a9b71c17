import {createApiClient} from '../../src/api/client';
import type {ApiClient, TokenSource} from '../../src/api/client';
import type {User} from '../../src/api/types';
import {adminUser, ownerUser, SERVER_URL, WORKSPACE_ID} from '../factories';
import {createAdapter} from './createAdapter';
import type {Transport} from './createAdapter';
import {FakeDatabase} from './FakeDatabase';
import type {SeedRecords} from './FakeWorkspace';
import {FaultInjector, matchesRequest} from './FaultInjector';
import type {RequestMatcher} from './FaultInjector';
import {handleRequest} from './handleRequest';
import type {FakeRequest} from './http';

/** The API in memory. It starts with the workspace "Ops" of `ownerUser` and `adminUser`. */
export class FakeServer {
  readonly database = new FakeDatabase();
  readonly faults = new FaultInjector();
  readonly workspace = this.database.addWorkspace(
    'Ops',
    ownerUser,
    WORKSPACE_ID,
  );
  private readonly requests: FakeRequest[] = [];

  constructor(seed: SeedRecords = {}) {
    this.workspace.addMember(adminUser, 'admin');
    this.workspace.seedRecords(seed);
  }

  readonly sendRequest: Transport = request => {
    this.requests.push(request);
    return this.faults.applyFaults(request, () =>
      handleRequest(this.database, request),
    );
  };

  /** Lists the requests of the devices under test, including those that met a fault. */
  listRequests(matcher: RequestMatcher): FakeRequest[] {
    return this.requests.filter(request => matchesRequest(matcher, request));
  }

  createTokenSource(user: User): TokenSource {
    const issueAccessToken = async () =>
      this.database.issueTokens(user).accessToken;
    return {
      getAccessToken: issueAccessToken,
      refreshAccessToken: issueAccessToken,
    };
  }

  /**
   * Creates a client of `workspace`. With the default `adapter` it acts as another
   * member's device, which meets no fault and is absent from `listRequests`.
   */
  createClient(
    user: User,
    adapter = createAdapter(async request =>
      handleRequest(this.database, request),
    ),
  ): ApiClient {
    return createApiClient({
      baseUrl: `${SERVER_URL}/w/${this.workspace.id}`,
      adapter,
      tokenSource: this.createTokenSource(user),
      onReachabilityChange: () => {},
    });
  }
}
