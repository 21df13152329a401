-- Credentials and counters. None of these tables is synced to a device. Emails are stored normalised.

-- A user's id is the id of their member record, so removing the member ends the account and its tokens.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  email text NOT NULL UNIQUE,
  language text NOT NULL,
  password_hash text,
  is_email_verified boolean NOT NULL,
  -- The password was chosen before the address was verified, perhaps by someone else: a login with it needs a code.
  is_code_required boolean NOT NULL,
  FOREIGN KEY (org_id, id) REFERENCES members (org_id, id) ON DELETE CASCADE
);
CREATE INDEX users_member_index ON users (org_id, id);

CREATE TABLE access_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX access_tokens_user_index ON access_tokens (user_id);

-- One row per invited member, by which a sign-up finds the organisations that invited its address.
CREATE TABLE invitations (
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  email text NOT NULL,
  invited_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, member_id),
  UNIQUE (email, org_id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id) ON DELETE CASCADE
);

-- The latest code mailed to an address, which need not have a user.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  issued_at timestamptz NOT NULL,
  attempt_count integer NOT NULL CHECK (attempt_count >= 0),
  language text NOT NULL,
  -- A password login asked for this code, so using it clears users.is_code_required.
  confirms_password boolean NOT NULL,
  -- {passwordHash, name, organizationName} of a sign-up that waits for this code.
  pending_signup jsonb
);

-- Fixed windows. The key is a hash of the limit's name and its subject: an email, an IP address or an organisation.
CREATE TABLE rate_counters (
  key text PRIMARY KEY,
  hit_count integer NOT NULL CHECK (hit_count > 0),
  expires_at timestamptz NOT NULL
);
