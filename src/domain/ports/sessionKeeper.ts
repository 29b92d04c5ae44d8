export interface Tokens {
  access_token: string;
  refresh_token: string;
}

/** What the API client needs of the signed-in session. */
export interface SessionKeeper {
  tokens(): Tokens;
  renewed(tokens: Tokens): Promise<void>;
  /** The server will have no more of this session. */
  ended(): Promise<void>;
}
