CREATE TYPE store AS ENUM ('appStore', 'googlePlay');

-- The last answer of a store about one subscription. users.tier is computed from a user's active rows.
CREATE TABLE subscriptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  store store NOT NULL,
  store_subscription_id text NOT NULL,
  product_id text NOT NULL,
  -- Null if the subscription will not renew.
  renewal_product_id text,
  is_active boolean NOT NULL,
  expires_at timestamptz NOT NULL,
  -- When to ask the store again. Null once the subscription has ended for good.
  next_check_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (store, store_subscription_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;
