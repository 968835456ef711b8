export const restaurants = /* sql */ `
create table photos (
  name text primary key,
  content bytea not null,
  created_at timestamptz not null
);

create table restaurants (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid references users,
  name text not null,
  cuisine text not null,
  phone text not null,
  address_line text not null,
  logo_url text,
  cover_url text,
  lat double precision not null,
  lng double precision not null,
  radius_km double precision not null,
  delivery_fee integer not null check (delivery_fee >= 0),
  min_order integer not null check (min_order >= 0),
  max_cash_order integer check (max_cash_order >= 0),
    prep_minutes integer not null,
  hours jsonb not null,
    special_hours jsonb not null,
  timezone text not null,
  is_paused boolean not null default false,
    paused_until timestamptz,
    auto_paused_at timestamptz,
    missed_order_id uuid,
    busy_minutes integer not null default 0,
    busy_until timestamptz,
  is_vat_registered boolean not null,
    payment_accounts jsonb not null default '[]',
    approved_at timestamptz,
    suspended_at timestamptz,
    is_listed boolean not null default true,
  pos_notice_accepted_at timestamptz not null
);
create index on restaurants (lat);

create table staff_members (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  user_id uuid references users,
  invited_email text not null,
  is_owner boolean not null default false,
  is_rider boolean not null,
  invite_hash text unique,
  invite_expires_at timestamptz,
  created_at timestamptz not null,
  unique (restaurant_id, invited_email),
  unique (user_id, restaurant_id)
);

create table menu_categories (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  name text not null,
  sort_order integer not null
);
create unique index on menu_categories (restaurant_id, lower(name));

create table menu_items (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  category_id uuid references menu_categories on delete set null,
  name text not null,
  description text not null,
  price integer not null check (price >= 0),
  price_needed boolean not null default false check (not (price_needed and available)),
  photo_url text,
  available boolean not null,
  option_groups jsonb not null,
    sold_out jsonb not null default '{}',
  sort_order integer not null,
  deleted_at timestamptz,
  check (category_id is not null or deleted_at is not null)
);
create index on menu_items (restaurant_id) where deleted_at is null;
create index on menu_items (category_id);

create table promotions (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  code text not null,
  type text not null check (type in ('percent', 'fixed', 'freeDelivery')),
  value numeric not null check (value >= 0),
  min_spend integer not null,
  max_discount integer,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  max_uses integer,
  per_customer_limit integer,
  used_count integer not null default 0,
  listed boolean not null,
  active boolean not null,
  created_at timestamptz not null,
  unique (restaurant_id, code)
);
`;
