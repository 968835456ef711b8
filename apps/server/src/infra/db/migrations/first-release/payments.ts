export const payments = /* sql */ `
create table payments (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  restaurant_id uuid not null,
  external_id text not null unique,
  amount bigint not null check (amount > 0),
  status text not null check (status in ('pending', 'failed', 'paid')),
  invoice_id text,
  invoice_url text,
  created_at timestamptz not null
);
create index on payments (order_id);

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
