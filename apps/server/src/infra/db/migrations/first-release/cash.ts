export const cash = /* sql */ `
  create table handovers (
    id uuid primary key default gen_random_uuid(),
    restaurant_id uuid not null references restaurants,
    holder_id uuid references users on delete set null,
    received bigint not null check (received >= 0),
    note text not null,
    at timestamptz not null
  );
  create index on handovers (restaurant_id, at, id);
  create index on handovers (holder_id);

  create table cash_records (
    order_id uuid primary key references orders,
    restaurant_id uuid not null,
    holder_id uuid references users on delete set null,
    amount bigint not null check (amount > 0),
    outcome text not null check (outcome in ('never-taken', 'returned', 'kept')),
    is_held boolean not null,
    handover_id uuid references handovers,
    shortfall bigint not null default 0 check (shortfall between 0 and amount),
    placed_at timestamptz not null,
    collected_at timestamptz not null
  );
  create index on cash_records (restaurant_id, placed_at) include (amount, outcome, is_held, shortfall);
  create index on cash_records (restaurant_id, holder_id) where is_held;
  create index on cash_records (holder_id);
  create index on cash_records (handover_id) where handover_id is not null;
`;
