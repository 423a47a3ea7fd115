-- Every secret below is stored as its SHA-256 digest.

-- A browser that has been sent to the key provider.
create table sign_in_attempts (
  browser_digest text primary key,
  state_digest text not null,
  code_challenge text not null,
  return_to text not null,
  expires_at timestamptz(3) not null
);

create table sign_in_codes (
  digest text primary key,
  code_challenge text not null,
  -- Null: the person who signed in holds no household.
  holder_id uuid references members,
  expires_at timestamptz(3) not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  holder_id uuid not null references members,
  created_at timestamptz(3) not null,
  renewed_at timestamptz(3),
  -- The refresh token used last. Only it and its successors are still good.
  used_digest text
);

create table refresh_tokens (
  digest text primary key,
  session_id uuid not null references sessions on delete cascade,
  predecessor_digest text,
  expires_at timestamptz(3) not null
);

create index refresh_tokens_by_session on refresh_tokens (session_id);
