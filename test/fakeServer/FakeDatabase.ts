import {randomUUID} from 'node:crypto';

import type {Invitation, User} from '../../src/api/types';
import type {AuthTokens} from '../../src/platform/PlatformServices';
import {FakeWorkspace} from './FakeWorkspace';

/** The state that is not scoped to one workspace. */
export class FakeDatabase {
  readonly workspaces = new Map<string, FakeWorkspace>();
  readonly invitations = new Map<string, Invitation>();
  readonly accessTokens = new Map<string, User>();
  readonly refreshTokens = new Map<string, User>();

  addWorkspace(
    name: string,
    owner: User,
    id: string = randomUUID(),
  ): FakeWorkspace {
    const workspace = new FakeWorkspace(id, name);
    workspace.addMember(owner, 'owner');
    this.workspaces.set(id, workspace);
    return workspace;
  }

  issueTokens(user: User): AuthTokens {
    const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
    this.accessTokens.set(tokens.accessToken, user);
    this.refreshTokens.set(tokens.refreshToken, user);
    return tokens;
  }

  /** The next request gets 401, and a refresh succeeds. */
  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  /** The next request of `user` gets 401, and a refresh is refused. */
  revokeSessions(user: User): void {
    for (const tokens of [this.accessTokens, this.refreshTokens]) {
      for (const [token, owner] of tokens) {
        if (owner.id === user.id) {
          tokens.delete(token);
        }
      }
    }
  }
}
