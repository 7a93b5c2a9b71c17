/** An entry of logins.json. */
export interface Login {
  key: string;
  email: string;
  displayName: string;
  /** Needed only for the hosted login. */
  password?: string;
  token: string;
}
