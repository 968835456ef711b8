CREATE TABLE public.addresses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    label text NOT NULL,
    line text NOT NULL,
    notes text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.blocks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    restaurant_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    order_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.cash_records (
    order_id uuid NOT NULL,
    restaurant_id uuid NOT NULL,
    holder_id uuid,
    amount bigint NOT NULL,
    outcome text NOT NULL,
    is_held boolean NOT NULL,
    handover_id uuid,
    shortfall bigint DEFAULT 0 NOT NULL,
    placed_at timestamp with time zone NOT NULL,
    collected_at timestamp with time zone NOT NULL,
    CONSTRAINT cash_records_amount_check CHECK ((amount > 0)),
    CONSTRAINT cash_records_check CHECK (((shortfall >= 0) AND (shortfall <= amount))),
    CONSTRAINT cash_records_outcome_check CHECK ((outcome = ANY (ARRAY['never-taken'::text, 'returned'::text, 'kept'::text])))
);
CREATE TABLE public.claims (
    id uuid NOT NULL,
    order_id uuid NOT NULL,
    restaurant_id uuid NOT NULL,
    status text NOT NULL,
    amount bigint NOT NULL,
    reference text NOT NULL,
    account text NOT NULL,
    is_repeated boolean NOT NULL,
    refund_account jsonb,
    refund_reference text DEFAULT ''::text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT claims_status_check CHECK ((status = ANY (ARRAY['waiting'::text, 'received'::text, 'not-received'::text, 'unanswered'::text, 'overtaken'::text, 'late'::text, 'refund-due'::text, 'refunded'::text, 'no-money'::text])))
);
CREATE TABLE public.device_tokens (
    token text NOT NULL,
    user_id uuid NOT NULL,
    session_id uuid NOT NULL,
    platform text NOT NULL,
    language text NOT NULL
);
CREATE TABLE public.email_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.favourites (
    user_id uuid NOT NULL,
    restaurant_id uuid NOT NULL
);
CREATE TABLE public.handovers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    restaurant_id uuid NOT NULL,
    holder_id uuid,
    received bigint NOT NULL,
    note text NOT NULL,
    at timestamp with time zone NOT NULL,
    CONSTRAINT handovers_received_check CHECK ((received >= 0))
);
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    order_id uuid,
    reply json,
    refusal json,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.installation (
    is_only_row boolean DEFAULT true NOT NULL,
    country text NOT NULL,
    currency text NOT NULL,
    token_secret text NOT NULL,
    webhook_token text NOT NULL,
    CONSTRAINT installation_is_only_row_check CHECK (is_only_row)
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.map_shapes (
    source text NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    points json NOT NULL,
    bounds box NOT NULL
);
CREATE TABLE public.menu_categories (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    restaurant_id uuid NOT NULL,
    name text NOT NULL,
    sort_order integer NOT NULL
);
CREATE TABLE public.menu_items (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    restaurant_id uuid NOT NULL,
    category_id uuid,
    name text NOT NULL,
    description text NOT NULL,
    price integer NOT NULL,
    price_needed boolean DEFAULT false NOT NULL,
    photo_url text,
    available boolean NOT NULL,
    option_groups jsonb NOT NULL,
    sold_out jsonb DEFAULT '{}'::jsonb NOT NULL,
    sort_order integer NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT menu_items_check CHECK ((NOT (price_needed AND available))),
    CONSTRAINT menu_items_check1 CHECK (((category_id IS NOT NULL) OR (deleted_at IS NOT NULL))),
    CONSTRAINT menu_items_price_check CHECK ((price >= 0))
);
CREATE TABLE public.order_events (
    order_id uuid NOT NULL,
    version integer NOT NULL,
    restaurant_id uuid NOT NULL,
    type text NOT NULL,
    status text NOT NULL,
    actor_id uuid,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.order_numbers (
    restaurant_id uuid NOT NULL,
    day date NOT NULL,
    number integer NOT NULL
);
CREATE TABLE public.orders (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    number text NOT NULL,
    version integer NOT NULL,
    status text NOT NULL,
    fulfilment text NOT NULL,
    restaurant_id uuid NOT NULL,
    restaurant_snapshot jsonb NOT NULL,
    customer_id uuid,
    customer_name text NOT NULL,
    customer_phone text NOT NULL,
    address_snapshot jsonb,
    distance_km double precision NOT NULL,
    note text NOT NULL,
    lines jsonb NOT NULL,
    subtotal bigint NOT NULL,
    delivery_fee bigint NOT NULL,
    discount bigint NOT NULL,
    total bigint NOT NULL,
    id_discount jsonb,
    promo_id uuid,
    promo_code text NOT NULL,
    payment_method text NOT NULL,
    payment_provider text,
    payment_status text NOT NULL,
    paid_online bigint NOT NULL,
    change_for bigint,
    last_payment_failed boolean NOT NULL,
    claim jsonb,
    claimed_at timestamp with time zone,
    refund_status text,
    refund_decision text,
    prep_minutes integer,
    ready_by timestamp with time zone,
    delay_minutes integer NOT NULL,
    reject_reason text NOT NULL,
    cancel_reason text,
    cancel_note text NOT NULL,
    has_stray_cash boolean NOT NULL,
    voided_at timestamp with time zone,
    void_reason text NOT NULL,
    money_outcome text,
    rider_id uuid,
    rider_name text NOT NULL,
    receipt_issued boolean NOT NULL,
    receipt_number text NOT NULL,
    rating jsonb,
    placed_at timestamp with time zone NOT NULL,
    submitted_at timestamp with time zone,
    expires_at timestamp with time zone,
    closed_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    timeline jsonb NOT NULL,
    CONSTRAINT orders_check CHECK (((total >= 0) AND (total = ((subtotal + delivery_fee) - discount)))),
    CONSTRAINT orders_fulfilment_check CHECK ((fulfilment = ANY (ARRAY['delivery'::text, 'pickup'::text]))),
    CONSTRAINT orders_money_outcome_check CHECK ((money_outcome = ANY (ARRAY['never-taken'::text, 'returned'::text, 'kept'::text]))),
    CONSTRAINT orders_payment_method_check CHECK ((payment_method = ANY (ARRAY['cod'::text, 'online'::text]))),
    CONSTRAINT orders_payment_provider_check CHECK ((payment_provider = ANY (ARRAY['transfer'::text, 'test'::text]))),
    CONSTRAINT orders_payment_status_check CHECK ((payment_status = ANY (ARRAY['pending'::text, 'paid'::text, 'failed'::text, 'refunded'::text, 'collected'::text]))),
    CONSTRAINT orders_refund_decision_check CHECK ((refund_decision = ANY (ARRAY['undecided'::text, 'granted'::text, 'declined'::text]))),
    CONSTRAINT orders_refund_status_check CHECK ((refund_status = ANY (ARRAY['due'::text, 'done'::text]))),
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['placed'::text, 'accepted'::text, 'preparing'::text, 'ready'::text, 'out'::text, 'delivered'::text, 'rejected'::text, 'cancelled'::text])))
);
CREATE TABLE public.outbox (
    id bigint NOT NULL,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    last_error text,
    created_at timestamp with time zone NOT NULL,
    due_at timestamp with time zone
);
ALTER TABLE public.outbox ALTER COLUMN id ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.outbox_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    order_id uuid NOT NULL,
    restaurant_id uuid NOT NULL,
    provider text NOT NULL,
    external_id text NOT NULL,
    amount bigint NOT NULL,
    status text NOT NULL,
    invoice_id text,
    invoice_url text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT payments_amount_check CHECK ((amount > 0)),
    CONSTRAINT payments_provider_check CHECK ((provider = ANY (ARRAY['transfer'::text, 'test'::text]))),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'failed'::text, 'paid'::text])))
);
CREATE TABLE public.photos (
    name text NOT NULL,
    content bytea NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.place_sources (
    name text NOT NULL,
    version uuid DEFAULT gen_random_uuid() NOT NULL,
    credit text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);
CREATE TABLE public.places (
    source text NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    area text NOT NULL,
    city text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);
CREATE TABLE public.promotions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    restaurant_id uuid NOT NULL,
    code text NOT NULL,
    type text NOT NULL,
    value numeric NOT NULL,
    min_spend integer NOT NULL,
    max_discount integer,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    max_uses integer,
    per_customer_limit integer,
    used_count integer DEFAULT 0 NOT NULL,
    listed boolean NOT NULL,
    active boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT promotions_type_check CHECK ((type = ANY (ARRAY['percent'::text, 'fixed'::text, 'freeDelivery'::text]))),
    CONSTRAINT promotions_value_check CHECK ((value >= (0)::numeric))
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    tries integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.refunds (
    payment_id uuid NOT NULL,
    order_id uuid NOT NULL,
    restaurant_id uuid NOT NULL,
    amount bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    completed_at timestamp with time zone
);
CREATE TABLE public.reset_links (
    user_id uuid NOT NULL,
    token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.restaurants (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid,
    name text NOT NULL,
    slug text NOT NULL,
    cuisine text NOT NULL,
    phone text NOT NULL,
    address_line text NOT NULL,
    logo_url text,
    cover_url text,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_km double precision NOT NULL,
    delivery_fee integer NOT NULL,
    min_order integer NOT NULL,
    max_cash_order integer,
    prep_minutes integer NOT NULL,
    hours jsonb NOT NULL,
    special_hours jsonb NOT NULL,
    timezone text NOT NULL,
    is_paused boolean DEFAULT false NOT NULL,
    paused_until timestamp with time zone,
    auto_paused_at timestamp with time zone,
    missed_order_id uuid,
    busy_minutes integer DEFAULT 0 NOT NULL,
    busy_until timestamp with time zone,
    offers_pickup boolean NOT NULL,
    star_total integer DEFAULT 0 NOT NULL,
    rating_count integer DEFAULT 0 NOT NULL,
    menu_version uuid DEFAULT gen_random_uuid() NOT NULL,
    is_vat_registered boolean NOT NULL,
    payment_accounts jsonb DEFAULT '[]'::jsonb NOT NULL,
    approved_at timestamp with time zone,
    suspended_at timestamp with time zone,
    is_listed boolean DEFAULT true NOT NULL,
    pos_notice_accepted_at timestamp with time zone NOT NULL,
    CONSTRAINT restaurants_delivery_fee_check CHECK ((delivery_fee >= 0)),
    CONSTRAINT restaurants_max_cash_order_check CHECK ((max_cash_order >= 0)),
    CONSTRAINT restaurants_min_order_check CHECK ((min_order >= 0))
);
CREATE TABLE public.rider_locations (
    order_id uuid NOT NULL,
    restaurant_id uuid NOT NULL,
    rider_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    generation integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sold_lines (
    order_id uuid NOT NULL,
    restaurant_id uuid NOT NULL,
    placed_at timestamp with time zone NOT NULL,
    item_id uuid NOT NULL,
    qty integer NOT NULL,
    sales bigint NOT NULL
);
CREATE TABLE public.staff_members (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    restaurant_id uuid NOT NULL,
    user_id uuid,
    invited_email text NOT NULL,
    is_owner boolean DEFAULT false NOT NULL,
    is_rider boolean NOT NULL,
    invite_hash text,
    invite_expires_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    role text NOT NULL,
    password_hash text,
    email_verified_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['customer'::text, 'owner'::text, 'staff'::text])))
);
INSERT INTO public.kysely_migration VALUES ('0001-first-release', '2027-01-11T01:32:18.604Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
SELECT pg_catalog.setval('public.outbox_id_seq', 1, false);
ALTER TABLE ONLY public.addresses
    ADD CONSTRAINT addresses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_customer_id_restaurant_id_key UNIQUE (customer_id, restaurant_id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.cash_records
    ADD CONSTRAINT cash_records_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_session_id_key UNIQUE (session_id);
ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT email_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_pkey PRIMARY KEY (user_id, restaurant_id);
ALTER TABLE ONLY public.handovers
    ADD CONSTRAINT handovers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (is_only_row);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.menu_categories
    ADD CONSTRAINT menu_categories_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_pkey PRIMARY KEY (order_id, version);
ALTER TABLE ONLY public.order_numbers
    ADD CONSTRAINT order_numbers_pkey PRIMARY KEY (restaurant_id, day, number);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_external_id_key UNIQUE (external_id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.place_sources
    ADD CONSTRAINT place_sources_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT promotions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT promotions_restaurant_id_code_key UNIQUE (restaurant_id, code);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (payment_id);
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.restaurants
    ADD CONSTRAINT restaurants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.restaurants
    ADD CONSTRAINT restaurants_slug_key UNIQUE (slug);
ALTER TABLE ONLY public.rider_locations
    ADD CONSTRAINT rider_locations_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_members
    ADD CONSTRAINT staff_members_invite_hash_key UNIQUE (invite_hash);
ALTER TABLE ONLY public.staff_members
    ADD CONSTRAINT staff_members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_members
    ADD CONSTRAINT staff_members_restaurant_id_invited_email_key UNIQUE (restaurant_id, invited_email);
ALTER TABLE ONLY public.staff_members
    ADD CONSTRAINT staff_members_user_id_restaurant_id_key UNIQUE (user_id, restaurant_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX addresses_user_id_idx ON public.addresses USING btree (user_id);
CREATE INDEX blocks_restaurant_id_created_at_id_idx ON public.blocks USING btree (restaurant_id, created_at, id);
CREATE INDEX cash_records_handover_id_idx ON public.cash_records USING btree (handover_id) WHERE (handover_id IS NOT NULL);
CREATE INDEX cash_records_holder_id_idx ON public.cash_records USING btree (holder_id);
CREATE INDEX cash_records_restaurant_id_holder_id_idx ON public.cash_records USING btree (restaurant_id, holder_id) WHERE is_held;
CREATE INDEX cash_records_restaurant_id_placed_at_amount_outcome_is_held_idx ON public.cash_records USING btree (restaurant_id, placed_at) INCLUDE (amount, outcome, is_held, shortfall);
CREATE INDEX claims_order_id_idx ON public.claims USING btree (order_id);
CREATE INDEX claims_restaurant_id_reference_idx ON public.claims USING btree (restaurant_id, reference);
CREATE INDEX claims_restaurant_id_status_created_at_idx ON public.claims USING btree (restaurant_id, status, created_at) WHERE (status <> 'received'::text);
CREATE INDEX device_tokens_user_id_idx ON public.device_tokens USING btree (user_id);
CREATE INDEX handovers_holder_id_idx ON public.handovers USING btree (holder_id);
CREATE INDEX handovers_restaurant_id_at_id_idx ON public.handovers USING btree (restaurant_id, at, id);
CREATE INDEX idempotency_keys_created_at_idx ON public.idempotency_keys USING btree (created_at);
CREATE INDEX idempotency_keys_order_id_idx ON public.idempotency_keys USING btree (order_id);
CREATE INDEX map_shapes_bounds_idx ON public.map_shapes USING gist (bounds);
CREATE UNIQUE INDEX menu_categories_restaurant_id_lower_idx ON public.menu_categories USING btree (restaurant_id, lower(name));
CREATE INDEX menu_items_category_id_idx ON public.menu_items USING btree (category_id);
CREATE INDEX menu_items_restaurant_id_idx ON public.menu_items USING btree (restaurant_id) WHERE (deleted_at IS NULL);
CREATE INDEX order_events_actor_id_idx ON public.order_events USING btree (actor_id);
CREATE INDEX orders_by_date ON public.orders USING btree (restaurant_id, placed_at, id);
CREATE INDEX orders_by_deadline ON public.orders USING btree (expires_at) WHERE (expires_at IS NOT NULL);
CREATE INDEX orders_by_receipt ON public.orders USING btree (restaurant_id, lower(ltrim(receipt_number, '0'::text))) WHERE (receipt_number <> ''::text);
CREATE INDEX orders_closed ON public.orders USING btree (restaurant_id, closed_at) WHERE (closed_at IS NOT NULL);
CREATE INDEX orders_holding_promotion ON public.orders USING btree (promo_id) WHERE (status = 'placed'::text);
CREATE INDEX orders_lacking_receipt ON public.orders USING btree (restaurant_id, placed_at, id) WHERE ((status = 'delivered'::text) AND (NOT receipt_issued) AND (voided_at IS NULL));
CREATE INDEX orders_of_customer ON public.orders USING btree (customer_id, placed_at, id);
CREATE INDEX orders_of_rider ON public.orders USING btree (rider_id) WHERE (rider_id IS NOT NULL);
CREATE INDEX orders_open ON public.orders USING btree (restaurant_id, placed_at, id) WHERE (closed_at IS NULL);
CREATE INDEX orders_rated ON public.orders USING btree (restaurant_id, placed_at, id) WHERE (rating IS NOT NULL);
CREATE INDEX orders_sold ON public.orders USING btree (restaurant_id, placed_at) INCLUDE (payment_method, payment_provider, fulfilment, total, subtotal, delivery_fee, discount, paid_online, receipt_issued) WHERE ((status = 'delivered'::text) AND (voided_at IS NULL));
CREATE INDEX orders_to_decide ON public.orders USING btree (restaurant_id, placed_at, id) WHERE ((refund_decision = 'undecided'::text) OR (has_stray_cash AND (money_outcome IS NULL)));
CREATE INDEX orders_voided ON public.orders USING btree (restaurant_id, placed_at) WHERE (voided_at IS NOT NULL);
CREATE INDEX orders_waiting ON public.orders USING btree (customer_id) WHERE (status = 'placed'::text);
CREATE INDEX orders_with_id ON public.orders USING btree (restaurant_id, placed_at, id) WHERE (id_discount IS NOT NULL);
CREATE INDEX outbox_kind_due_at_idx ON public.outbox USING btree (kind, due_at);
CREATE INDEX payments_order_id_idx ON public.payments USING btree (order_id);
CREATE INDEX places_lat_lng_idx ON public.places USING btree (lat, lng);
CREATE INDEX refunds_order_id_idx ON public.refunds USING btree (order_id);
CREATE INDEX restaurants_lat_idx ON public.restaurants USING btree (lat);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX sold_lines_restaurant_id_placed_at_item_id_qty_sales_idx ON public.sold_lines USING btree (restaurant_id, placed_at) INCLUDE (item_id, qty, sales);
ALTER TABLE ONLY public.addresses
    ADD CONSTRAINT addresses_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.cash_records
    ADD CONSTRAINT cash_records_handover_id_fkey FOREIGN KEY (handover_id) REFERENCES public.handovers(id);
ALTER TABLE ONLY public.cash_records
    ADD CONSTRAINT cash_records_holder_id_fkey FOREIGN KEY (holder_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.cash_records
    ADD CONSTRAINT cash_records_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_id_fkey FOREIGN KEY (id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.handovers
    ADD CONSTRAINT handovers_holder_id_fkey FOREIGN KEY (holder_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.handovers
    ADD CONSTRAINT handovers_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.map_shapes
    ADD CONSTRAINT map_shapes_source_fkey FOREIGN KEY (source) REFERENCES public.place_sources(name) ON DELETE CASCADE;
ALTER TABLE ONLY public.menu_categories
    ADD CONSTRAINT menu_categories_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_category_id_fkey FOREIGN KEY (category_id) REFERENCES public.menu_categories(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_promo_id_fkey FOREIGN KEY (promo_id) REFERENCES public.promotions(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_rider_id_fkey FOREIGN KEY (rider_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_source_fkey FOREIGN KEY (source) REFERENCES public.place_sources(name) ON DELETE CASCADE;
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT promotions_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.restaurants
    ADD CONSTRAINT restaurants_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.rider_locations
    ADD CONSTRAINT rider_locations_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sold_lines
    ADD CONSTRAINT sold_lines_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.staff_members
    ADD CONSTRAINT staff_members_restaurant_id_fkey FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.staff_members
    ADD CONSTRAINT staff_members_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
