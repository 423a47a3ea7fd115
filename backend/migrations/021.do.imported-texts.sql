-- Whether the import gave the row its date. A file of undated rows, imported again, must not undo a dated one.
alter table care_types add is_dated boolean not null default false;
update care_types set is_dated = true where valid_from > '1000-01-01';

-- By language and field, as the tariff's are: { "pt": { "question": "…" } }
alter table faq add translations jsonb not null default '{}';
alter table contacts add translations jsonb not null default '{}';
alter table news add translations jsonb not null default '{}';
alter table providers add translations jsonb not null default '{}';
