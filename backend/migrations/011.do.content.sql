create table faq (
  id text primary key,
  topic text not null,
  question text not null,
  answer_markdown text not null,
  active boolean not null default true
);

create table contacts (
  id text primary key,
  kind text not null check (kind in ('phone', 'email', 'counter')),
  label text not null,
  value text not null,
  hours text,
  active boolean not null default true
);

create table news (
  id text primary key,
  -- Orders the articles of one instant.
  seq bigint generated always as identity,
  title text not null,
  summary text,
  body text not null,
  published_at timestamptz(3) not null,
  active boolean not null default true
);
create index news_by_date on news (published_at, seq) where active;
