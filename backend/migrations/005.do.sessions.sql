create table sessions (
  id uuid primary key default gen_random_uuid(),
  holder_id uuid not null references members,
  created_at timestamptz(3) not null
);
