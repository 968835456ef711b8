export const keysAndMembers = /* sql */ `
  -- A new table, since dropping a column would leave its copies of orders on the disk.
  create table kept_outcomes as
    select user_id, created_at, order_id as result_id,
      substr(sha256(convert_to(key, 'UTF8')), 1, 16) as key,
      decode(left(fingerprint, 32), 'hex') as fingerprint, refusal
    from idempotency_keys;
  drop table idempotency_keys;
  alter table kept_outcomes rename to idempotency_keys;
  alter table idempotency_keys
    add primary key (user_id, key),
    alter fingerprint set not null,
    alter created_at set not null,
    add check ((result_id is null) <> (refusal is null));
  create index on idempotency_keys (created_at);

  -- Every member has worked the kitchen until now, riders too.
  alter table staff_members
    add is_kitchen boolean not null default true check (is_kitchen or not is_owner),
    add is_kitchen_unconfirmed boolean not null default false;
  alter table staff_members alter is_kitchen drop default;
  update staff_members set is_kitchen_unconfirmed = true where is_rider and not is_owner;
`;
