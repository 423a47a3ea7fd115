-- A file of transfers for the bank. Runs are numbered without gaps.
create table payment_runs (
  id integer primary key,
  started_at timestamptz(3) not null,
  started_by text not null,
  -- As it was started, with the transfers that came back later.
  transfer_count integer not null,
  total_cents bigint not null,
  -- Null until the run is done.
  paid_on date
);

-- One column, so that no request can be in two runs.
alter table refunds add payment_run_id integer references payment_runs;
create index refunds_of_payment_run on refunds (payment_run_id, seq) where payment_run_id is not null;

-- Transfers that the bank sent back. Their requests have left the run.
create table returned_transfers (
  payment_run_id integer not null references payment_runs,
  refund_id uuid not null references refunds on delete cascade,
  iban text not null,
  amount_cents integer not null,
  primary key (payment_run_id, refund_id)
);
create index returned_transfers_of_refund on returned_transfers (refund_id);
