export const payments = /* sql */ `
create table payments (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  restaurant_id uuid not null,
  provider text not null check (provider in ('transfer', 'test')),
    external_id text not null unique,
  amount bigint not null check (amount > 0),
  status text not null check (status in ('pending', 'failed', 'paid')),
  invoice_id text,
  invoice_url text,
  created_at timestamptz not null
);
create index on payments (order_id);

create table claims (
    id uuid primary key references payments,
    order_id uuid not null references orders,
    restaurant_id uuid not null,
    status text not null check (status in ('waiting', 'received', 'not-received', 'unanswered',
      'overtaken', 'late', 'refund-due', 'refunded', 'no-money')),
    amount bigint not null,
    reference text not null,
    account text not null,
    is_repeated boolean not null,
    refund_account jsonb,
    refund_reference text not null default '',
    created_at timestamptz not null
  );
  create index on claims (order_id);
  create index on claims (restaurant_id, reference);
  create index on claims (restaurant_id, status, created_at) where status <> 'received';

  create table refunds (
  payment_id uuid primary key references payments,
  order_id uuid not null references orders,
  restaurant_id uuid not null,
  amount bigint not null,
  created_at timestamptz not null,
  completed_at timestamptz
);
create index on refunds (order_id);
`;
