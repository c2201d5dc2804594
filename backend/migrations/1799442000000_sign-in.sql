-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  contact_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE codes (
  contact_hash bytea PRIMARY KEY,
  -- NULL marks a decoy, which no code matches.
  code_hash bytea,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON codes (expires_at);

CREATE TABLE code_requests (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  contact_hash bytea NOT NULL,
  requested_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON code_requests (contact_hash);
CREATE INDEX ON code_requests (requested_at);

-- Down Migration

DROP TABLE code_requests, codes, sessions, accounts;
