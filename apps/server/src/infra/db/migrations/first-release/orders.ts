export const orders = /* sql */ `
create table order_numbers (
  restaurant_id uuid not null,
    day date not null,
  number integer not null,
    primary key (restaurant_id, day, number)
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  number text not null,
  version integer not null,
  status text not null check (status in
    ('placed', 'accepted', 'preparing', 'ready', 'out', 'delivered', 'rejected', 'cancelled')),

  fulfilment text not null check (fulfilment in ('delivery', 'pickup')),
    restaurant_id uuid not null references restaurants,
  restaurant_snapshot jsonb not null,
  customer_id uuid references users,
  customer_name text not null,
  customer_phone text not null,
  address_snapshot jsonb,
  distance_km double precision not null,
  note text not null,

  lines jsonb not null,
  subtotal bigint not null,
  delivery_fee bigint not null,
  discount bigint not null,
  total bigint not null check (total >= 0 and total = subtotal + delivery_fee - discount),
  id_discount jsonb,
    promo_id uuid references promotions,
  promo_code text not null,
  payment_method text not null check (payment_method in ('cod', 'online')),
  payment_provider text check (payment_provider in ('transfer', 'test')),
    payment_status text not null check (payment_status in
    ('pending', 'paid', 'failed', 'refunded', 'collected')),
  paid_online bigint not null,
    change_for bigint,
    last_payment_failed boolean not null,
    claim jsonb,
    claimed_at timestamptz,
  refund_status text check (refund_status in ('due', 'done')),

  refund_decision text check (refund_decision in ('undecided', 'granted', 'declined')),
    prep_minutes integer,
    ready_by timestamptz,
    delay_minutes integer not null,
  reject_reason text not null,
  cancel_reason text,
    cancel_note text not null,
    has_stray_cash boolean not null,
    voided_at timestamptz,
    void_reason text not null,
    money_outcome text check (money_outcome in ('never-taken', 'returned', 'kept')),
  rider_id uuid references users,
  rider_name text not null,
  receipt_issued boolean not null,
  receipt_number text not null,

  rating jsonb,
    placed_at timestamptz not null,
  submitted_at timestamptz,
  expires_at timestamptz,
  closed_at timestamptz,
  updated_at timestamptz not null,
  timeline jsonb not null
);
create index orders_of_customer on orders (customer_id, placed_at, id);
create index orders_open on orders (restaurant_id, placed_at, id) where closed_at is null;
  create index orders_closed on orders (restaurant_id, closed_at) where closed_at is not null;
create index orders_by_date on orders (restaurant_id, placed_at, id);
  -- With the figures in the index, a year's report reads none of the wide rows.
  create index orders_sold on orders (restaurant_id, placed_at) include (
    payment_method, payment_provider, fulfilment, total, subtotal, delivery_fee, discount, paid_online,
    receipt_issued
  ) where status = 'delivered' and voided_at is null;
  create index orders_with_id on orders (restaurant_id, placed_at, id) where id_discount is not null;
  create index orders_voided on orders (restaurant_id, placed_at) where voided_at is not null;
  create index orders_lacking_receipt on orders (restaurant_id, placed_at, id)
    where status = 'delivered' and not receipt_issued and voided_at is null;
  create index orders_by_receipt on orders (restaurant_id, lower(ltrim(receipt_number, '0')))
    where receipt_number <> '';
  create index orders_to_decide on orders (restaurant_id, placed_at, id)
    where refund_decision = 'undecided' or (has_stray_cash and money_outcome is null);
create index orders_rated on orders (restaurant_id, placed_at, id) where rating is not null;
  create index orders_of_rider on orders (rider_id) where rider_id is not null;
create index orders_by_deadline on orders (expires_at) where expires_at is not null;
create index orders_waiting on orders (customer_id) where status = 'placed';
create index orders_holding_promotion on orders (promo_id) where status = 'placed';

create table order_events (
  order_id uuid not null references orders,
  version integer not null,
  restaurant_id uuid not null,
  type text not null,
  status text not null,
  actor_id uuid references users on delete set null,
  at timestamptz not null,
  primary key (order_id, version)
);
create index on order_events (actor_id);

create table sold_lines (
    order_id uuid not null references orders,
    restaurant_id uuid not null,
    placed_at timestamptz not null,
    item_id uuid not null,
    qty integer not null,
    sales bigint not null
  );
  create index on sold_lines (restaurant_id, placed_at) include (item_id, qty, sales);

  create table blocks (
    id uuid primary key default gen_random_uuid(),
    restaurant_id uuid not null references restaurants,
    customer_id uuid not null references users on delete cascade,
    order_id uuid not null references orders,
    created_at timestamptz not null,
    unique (customer_id, restaurant_id)
  );
  create index on blocks (restaurant_id, created_at, id);

  create table rider_locations (
  order_id uuid primary key references orders,
  restaurant_id uuid not null,
  rider_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  at timestamptz not null
);
`;
