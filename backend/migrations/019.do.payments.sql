-- A file of transfers for the bank.
create table payment_runs (
  id integer primary key generated always as identity,
  started_at timestamptz(3) not null,
  started_by text not null,
  -- Null until the run is done.
  paid_on date
);

-- One column, so that no request can be in two runs.
alter table refunds add payment_run_id integer references payment_runs;
create index refunds_of_payment_run on refunds (payment_run_id, seq) where payment_run_id is not null;
